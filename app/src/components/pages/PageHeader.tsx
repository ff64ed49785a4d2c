import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space, useTheme } from '@app/theme';

import { layout } from '../basics/layout';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { type Action, ActionButton, IconButton } from '../controls/Button';
import { SearchField, type SearchFieldProps } from '../controls/SearchField';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen, which has no way back. */
  root?: boolean;
  onBack?: () => void;
  actions?: readonly (Action | false | null | undefined)[];
  /** Stays in the bar, left of the actions: the sync state, say. */
  status?: ReactNode;
  search?: SearchFieldProps;
  /** Under the title and search: segments or filter chips, say. */
  accessory?: ReactNode;
}

/** The pinned bar. It takes over the title once the large one has scrolled away. */
export function PageBar({
  title,
  root,
  onBack,
  actions = [],
  status,
  scrolled,
}: PageHeaderProps & { scrolled: boolean }): ReactElement {
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  const goBack =
    onBack ?? (!root && navigation?.canGoBack() && (() => navigation.goBack()));
  return (
    <View
      style={[
        styles.edge,
        { borderColor: scrolled ? colors.separator : colors.page },
      ]}
    >
      <View style={[layout.column, styles.bar]}>
        {goBack && (
          <IconButton icon="arrow-left" label="Back" onPress={goBack} />
        )}
        <Text
          aria-hidden
          variant="headline"
          numberOfLines={1}
          style={styles.smallTitle}
        >
          {scrolled ? title : ''}
        </Text>
        {status}
        {actions.map(
          action => action && <ActionButton key={action.label} {...action} />,
        )}
      </View>
    </View>
  );
}

export function LargeTitle({
  title,
  subtitle,
  search,
  accessory,
}: PageHeaderProps): ReactElement {
  return (
    <Stack>
      <View>
        <Text
          variant={title.length > 32 ? 'title' : 'largeTitle'}
          heading={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {!!subtitle && <Text tone="secondary">{subtitle}</Text>}
      </View>
      {search && <SearchField {...search} />}
      {accessory}
    </Stack>
  );
}

const styles = StyleSheet.create({
  edge: { borderBottomWidth: StyleSheet.hairlineWidth },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.target + space.xs,
    paddingHorizontal: space.sm,
  },
  smallTitle: { flex: 1, paddingHorizontal: space.sm },
});
