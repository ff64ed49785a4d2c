import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Lets a long-lived listener see new props without being restarted. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
