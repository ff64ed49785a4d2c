import { useCallback, useEffect, useRef } from 'react';

const tick = 250;
/** Long enough to outlast a blurred moment, or the reach for the confirm button. */
const ticksUntilGone = 12;

/** Gives a filter that passes a code once, and again only after it has left the view for a while. */
export function useHeldCodes(
  active: boolean,
): (codes: readonly string[]) => string[] {
  const absences = useRef(new Map<string, number>());

  // Ticks rather than the clock, so that a busy moment does not count as absence.
  useEffect(() => {
    if (!active) return;
    const held = absences.current;
    const timer = setInterval(() => {
      for (const [code, ticks] of held) {
        if (ticks >= ticksUntilGone) held.delete(code);
        else held.set(code, ticks + 1);
      }
    }, tick);
    return () => {
      clearInterval(timer);
      held.clear();
    };
  }, [active]);

  return useCallback(codes => {
    const fresh = codes.filter(code => !absences.current.has(code));
    for (const code of codes) absences.current.set(code, 0);
    return fresh;
  }, []);
}
