/** Scanners type at least this fast on average; people do not. */
const MAX_MS_PER_KEY = 35;
/** Without an ending key, a shorter burst could be two keys struck together. */
const MIN_UNENDED_KEYS = 4;
const QUIET_MS = 150;
/** Bluetooth scanners stall mid-code, so slow keys wait this long for their Enter. */
const FORGET_AFTER_MS = 1000;

interface Key {
  typed: string;
  onUsLayout: string;
  at: number;
}

/** Gathers key presses into scans. */
export class KeyBurst {
  private keys: Key[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onScan: (readings: string[]) => void) {}

  get isEmpty(): boolean {
    return this.keys.length === 0;
  }

  add(key: Key): void {
    this.keys.push(key);
    clearTimeout(this.timer);
    this.timer = this.isMachineTyped()
      ? setTimeout(() => this.end(), QUIET_MS)
      : setTimeout(() => this.clear(), FORGET_AFTER_MS);
  }

  end(): void {
    const readings = [
      this.keys.map(key => key.typed),
      this.keys.map(key => key.onUsLayout),
    ]
      .map(characters => characters.join('').trim())
      .filter(Boolean);
    this.clear();
    if (readings.length > 0) this.onScan([...new Set(readings)]);
  }

  clear(): void {
    clearTimeout(this.timer);
    this.keys = [];
  }

  private isMachineTyped(): boolean {
    const count = this.keys.length;
    if (count < MIN_UNENDED_KEYS) return false;
    const elapsed = this.keys[count - 1]!.at - this.keys[0]!.at;
    return elapsed / (count - 1) <= MAX_MS_PER_KEY;
  }
}
