/** File names, in the order played. */
export const playedSounds: string[] = [];

export default class Sound {
  static MAIN_BUNDLE = '/bundle';
  static setCategory() {}

  readonly file: string;

  constructor(file: string) {
    this.file = file;
  }

  stop(then?: () => void) {
    then?.();
  }

  play() {
    playedSounds.push(this.file);
  }
}
