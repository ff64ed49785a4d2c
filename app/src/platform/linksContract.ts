/** The links that open the app, for the time when no navigator is there to hear them. */
export interface Links {
  /** Hears the link that launched the app, and each later one. */
  watch(listener: (url: string) => void): () => void;
  /** Keeps a link for the navigator. A browser's address bar does that by itself. */
  keep(url: string): void;
  /** The kept link, once. */
  takeKept(): string | null;
  /** Drops a link that has been dealt with, from the address bar too. */
  forget(): void;
}
