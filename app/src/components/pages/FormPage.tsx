import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@app/theme';

import { layout } from '../basics/layout';
import { useDialogs } from '../dialogs/useDialogs';
import { Banner } from '../feedback/Banner';
import { Frame } from './Frame';
import { ModalBar } from './ModalBar';
import { PageBody } from './Page';

interface Props {
  title: string;
  children: ReactNode;
  /** Leaving asks first while this is set. */
  dirty?: boolean;
  /**
   * Navigate away before its promise settles and no question is asked.
   * What it throws is shown in the banner.
   */
  onSave: () => unknown;
  saveLabel?: string;
  saveDisabled?: boolean;
  busy?: boolean;
  error?: string | null;
  onCancel?: () => void;
  footer?: ReactNode;
}

export function FormPage({
  title,
  children,
  dirty = false,
  onSave,
  saveLabel = 'Save',
  saveDisabled,
  busy,
  error,
  onCancel,
  footer,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const savingNow = useRef(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave =
      savingNow.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  async function save(): Promise<void> {
    if (savingNow.current) return;
    savingNow.current = true;
    setSaving(true);
    setFailure(undefined);
    try {
      await onSave();
    } catch (thrown) {
      setFailure(
        thrown instanceof Error
          ? thrown.message
          : 'That was not saved. Try again.',
      );
    } finally {
      savingNow.current = false;
      setSaving(false);
    }
  }

  const problem = error || failure;
  return (
    <Frame modal footer={footer}>
      <ModalBar
        title={title}
        cancel={{
          label: 'Cancel',
          disabled: saving,
          onPress: onCancel ?? navigation.goBack,
        }}
        confirm={{
          label: saveLabel,
          disabled: saveDisabled,
          busy: busy || saving,
          onPress: save,
        }}
      />
      {!!problem && (
        <View style={[layout.column, styles.problem]}>
          <Banner tone="danger" message={problem} />
        </View>
      )}
      <PageBody>{children}</PageBody>
    </Frame>
  );
}

const styles = StyleSheet.create({ problem: { paddingBottom: space.md } });
