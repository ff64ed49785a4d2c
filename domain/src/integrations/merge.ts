/** Each side's values when they last agreed. They differ where one side cannot hold the other's value. */
export interface Agreed<T> {
  ours: T;
  theirs: T;
}

/** Which fields to send and which to take. Where both sides changed one, ours wins. */
export function mergeFields<T extends object>(
  ours: T,
  theirs: T,
  agreed: Agreed<T>,
): { send: Partial<T>; take: Partial<T> } {
  const send: Partial<T> = {};
  const take: Partial<T> = {};
  for (const field of Object.keys(agreed.ours) as (keyof T)[]) {
    if (ours[field] === theirs[field]) continue;
    if (ours[field] !== agreed.ours[field]) send[field] = ours[field];
    else if (theirs[field] !== agreed.theirs[field])
      take[field] = theirs[field];
  }
  return { send, take };
}
