import { unique } from '../basics';

export interface LoadOutFacts {
  reserved: readonly string[];
  /** Out for this event, whoever scanned it. */
  out: readonly string[];
  /** In the tray, and about to go out. */
  going: readonly string[];
  /** In the tray, and about to be checked in. */
  coming: readonly string[];
  isOver: boolean;
}

export type LoadOutProgress =
  | {
      phase: 'loading';
      loaded: number;
      total: number;
      missing: string[];
      unlisted: string[];
    }
  | { phase: 'returning'; missing: string[] };

/** How far a load-out has come, or, once its gear is being scanned in or the event is over, what has not come back. */
export function loadOutProgress({
  reserved,
  out,
  going,
  coming,
  isOver,
}: LoadOutFacts): LoadOutProgress {
  const back = new Set(coming);
  if (isOver || (!going.length && out.some(id => back.has(id))))
    return { phase: 'returning', missing: out.filter(id => !back.has(id)) };

  const listed = new Set(reserved);
  const aboard = new Set([...out.filter(id => !back.has(id)), ...going]);
  const missing = unique(reserved).filter(id => !aboard.has(id));
  return {
    phase: 'loading',
    loaded: listed.size - missing.length,
    total: listed.size,
    missing,
    unlisted: [...aboard].filter(id => !listed.has(id)),
  };
}
