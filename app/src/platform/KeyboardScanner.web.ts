import { useEffect } from 'react';

import type { KeyboardScannerComponent } from './contracts';
import { KeyBurst } from './scanning/KeyBurst';
import { usCharacter } from './scanning/usLayout';
import { useLatest } from './useLatest';

const TEXT_FIELDS =
  'textarea, select, [contenteditable], input:not([type=checkbox], [type=radio])';
/** Some scanners end with two keys, such as Tab and Enter. */
const SECOND_ENDING_MS = 50;

function isInTextField({ target }: Event): boolean {
  return target instanceof Element && target.matches(TEXT_FIELDS);
}

/** Keeps a scanner's key from also pressing the focused button. */
function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

function listen(onScan: (readings: string[]) => void): () => void {
  const burst = new KeyBurst(onScan);
  let endedAt = -Infinity;

  function onKey(event: KeyboardEvent): void {
    if (isInTextField(event)) return burst.clear();
    const { key, code, shiftKey, timeStamp } = event;
    if (key === 'Enter' || key === 'Tab') {
      if (burst.isEmpty && timeStamp - endedAt > SECOND_ENDING_MS) return;
      swallow(event);
      endedAt = timeStamp;
      return burst.end();
    }
    const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
    if (isShortcut || event.repeat || (key === ' ' && burst.isEmpty)) return;
    const typed = key.length === 1 ? key : '';
    const onUsLayout = usCharacter(code, shiftKey) ?? typed;
    if (!onUsLayout) return;
    swallow(event);
    burst.add({ typed, onUsLayout, at: timeStamp });
  }

  function onPaste(event: ClipboardEvent): void {
    const text = event.clipboardData?.getData('text/plain').trim();
    if (!text || isInTextField(event)) return;
    swallow(event);
    endedAt = event.timeStamp;
    onScan([text]);
  }

  document.addEventListener('keydown', onKey, true);
  document.addEventListener('paste', onPaste, true);
  return () => {
    document.removeEventListener('keydown', onKey, true);
    document.removeEventListener('paste', onPaste, true);
    burst.clear();
  };
}

export const KeyboardScanner: KeyboardScannerComponent = props => {
  const onScan = useLatest(props.onScan);
  useEffect(() => {
    if (props.active) return listen(readings => onScan.current(readings));
  }, [props.active, onScan]);
  return null;
};
