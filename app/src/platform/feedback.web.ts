import doneUrl from '../../assets/sounds/scan_done.wav?url';
import problemUrl from '../../assets/sounds/scan_problem.wav?url';
import readUrl from '../../assets/sounds/scan_read.wav?url';
import type { Signal } from './contracts';

const vibrations = { read: [20], problem: [80, 60, 80], done: [20, 60, 40] };

async function load(url: string): Promise<AudioBuffer | null> {
  try {
    const bytes = await (await fetch(url)).arrayBuffer();
    return await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(bytes);
  } catch {
    return null;
  }
}

const sounds = {
  read: load(readUrl),
  problem: load(problemUrl),
  done: load(doneUrl),
};

let output: AudioContext | undefined;

// Browsers start sound only from a gesture, and a camera scan is not one.
function wakeOutput(): void {
  output ??= new AudioContext();
  if (output.state !== 'running') output.resume().catch(() => undefined);
}
for (const gesture of ['pointerup', 'keydown']) {
  document.addEventListener(gesture, wakeOutput, { capture: true });
}

export const signal: Signal = kind => {
  if (!output) return;
  const context = output;
  navigator.vibrate?.(vibrations[kind]);
  void sounds[kind].then(buffer => {
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  });
};
