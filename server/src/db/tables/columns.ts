// Both databases hold flags as 0 or 1, times as epoch milliseconds, money as hundredths and lists as JSON text.

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

declare const holds: unique symbol;
export type Json<T> = string & { [holds]: T };
export const toJson = <T>(value: T): Json<T> =>
  JSON.stringify(value) as Json<T>;
export const fromJson = <T>(json: Json<T>): T => JSON.parse(json) as T;

/** The columns of a record that devices copy. `rev` is the workspace's revision at its last change. */
export interface Synced {
  workspaceId: string;
  id: string;
  rev: number;
}
