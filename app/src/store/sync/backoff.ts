/** From about a second up to half a minute, spread out so that a crew's devices do not return as one. */
export const retryDelay = (failures: number): number =>
  Math.min(30_000, 500 * 2 ** failures) * (0.75 + Math.random() / 2);
