import {
  type HapticFeedbackTypes,
  trigger,
} from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';

import type { Signal } from './contracts';

// Mixes with whatever is playing, and obeys the silent switch: a set must stay quiet.
Sound.setCategory('Ambient', true);

function cue(
  file: string,
  haptic: keyof typeof HapticFeedbackTypes,
): () => void {
  const sound = new Sound(file, Sound.MAIN_BUNDLE);
  return () => {
    trigger(haptic, { enableVibrateFallback: true });
    // Stopping rewinds, so that labels read in quick succession each sound.
    sound.stop(() => sound.play());
  };
}

const cues = {
  read: cue('scan_read.wav', 'impactMedium'),
  problem: cue('scan_problem.wav', 'notificationError'),
  done: cue('scan_done.wav', 'notificationSuccess'),
};

export const signal: Signal = kind => {
  try {
    cues[kind]();
  } catch {
    // The scan counts whether or not it was heard.
  }
};
