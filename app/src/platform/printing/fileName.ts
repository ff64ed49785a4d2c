/** A title as a file's name without its ending. Android refuses one under three characters. */
export const fileNameOf = (title: string): string =>
  Array.from(title.replace(/[^\p{L}\p{N}_-]+/gu, '-'))
    .slice(0, 50)
    .join('')
    .padEnd(3, '_');
