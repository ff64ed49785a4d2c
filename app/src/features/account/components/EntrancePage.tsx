import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Frame, Stack, Text } from '@app/components';
import { useAccountState } from '@app/store';
import { space } from '@app/theme';

import { AppMark } from './AppMark';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** The frame of every screen before a workspace: the mark, a heading, and the account's notice. */
export function EntrancePage({ title, lead, children }: Props): ReactElement {
  const { notice } = useAccountState();
  return (
    <Frame>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      >
        <Stack center gap="lg">
          <AppMark />
          <Stack gap="xs">
            <Text variant="largeTitle" heading={1} center>
              {title}
            </Text>
            <Text tone="secondary" center>
              {lead}
            </Text>
          </Stack>
        </Stack>
        {!!notice && <Banner tone="warning" message={notice} />}
        {children}
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: space.xl,
    maxWidth: 440,
    paddingBottom: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: 56,
    width: '100%',
  },
});
