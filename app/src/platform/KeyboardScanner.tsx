import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type {
  KeyboardScannerComponent,
  KeyboardScannerProps,
} from './contracts';
import { KeyBurst } from './scanning/KeyBurst';
import { useLatest } from './useLatest';

const REFOCUS_EVERY_MS = 400;

/** A phone gives hardware keys only to a focused field, so this is one that nobody sees. */
function HiddenField(
  props: Pick<KeyboardScannerProps, 'onScan'>,
): ReactElement {
  const onScan = useLatest(props.onScan);
  const field = useRef<TextInput>(null);
  const burst = useRef<KeyBurst>(null);
  const heardLength = useRef(0);

  useEffect(() => {
    burst.current = new KeyBurst(readings => onScan.current(readings));
    const takeFreeFocus = (): void => {
      if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
    };
    takeFreeFocus();
    const timer = setInterval(takeFreeFocus, REFOCUS_EVERY_MS);
    return () => {
      clearInterval(timer);
      burst.current?.clear();
    };
  }, [onScan]);

  // The field is never emptied: clearing it races with the next scan's first keys.
  function hear(text: string): void {
    for (const typed of text.slice(heardLength.current)) {
      if (/[\t\r\n]/.test(typed)) burst.current?.end();
      else burst.current?.add({ typed, onUsLayout: typed, at: Date.now() });
    }
    heardLength.current = text.length;
  }

  return (
    <TextInput
      ref={field}
      accessibilityLabel="Barcode scanner input"
      accessibilityElementsHidden
      importantForAccessibility="no"
      pointerEvents="none"
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardType="ascii-capable"
      submitBehavior="submit"
      onChangeText={hear}
      onSubmitEditing={() => burst.current?.end()}
      style={styles.unseen}
    />
  );
}

export const KeyboardScanner: KeyboardScannerComponent = ({
  active,
  onScan,
}) => (active ? <HiddenField onScan={onScan} /> : null);

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
