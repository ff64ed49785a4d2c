/** The idempotency key under which the rest of a refused action is sent again. Undoing the first key covers it. */
export const remainderKey = (key: string): string => `${key}~`;
