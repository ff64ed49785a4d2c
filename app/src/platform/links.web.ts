import type { Links } from './linksContract';

export const links: Links = {
  watch(listener) {
    const report = (): void => listener(location.href);
    window.addEventListener('hashchange', report);
    report();
    return () => window.removeEventListener('hashchange', report);
  },
  keep: () => undefined,
  takeKept: () => null,
  forget: () => history.replaceState(null, '', '/app/'),
};
