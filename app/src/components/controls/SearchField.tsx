import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, radius, sizes, space, useTheme } from '@app/theme';

import { Icon } from '../basics/Icon';
import { focusRing } from '../basics/layout';
import { IconButton } from './Button';

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name, and the placeholder unless one is given. */
  label?: string;
  placeholder?: string;
  onSubmit?: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label = 'Search',
  placeholder = label,
  onSubmit,
  ...input
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.well,
        { backgroundColor: colors.well },
        focused && focusRing(colors.tint),
      ]}
    >
      <Icon name="magnify" size={20} tone="secondary" />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        // Keeping focus lets a hardware scanner type one tag after another.
        blurOnSubmit={!onSubmit}
        onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="secondary"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    paddingLeft: space.md,
  },
  input: {
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    minHeight: sizes.target,
    minWidth: 0,
    paddingHorizontal: space.sm,
  },
});
