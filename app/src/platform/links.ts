import { Linking } from 'react-native';

import type { Links } from './linksContract';

let kept: string | null = null;

export const links: Links = {
  watch(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  keep(url) {
    kept = url;
  },

  takeKept() {
    const url = kept;
    kept = null;
    return url;
  },

  forget() {
    kept = null;
  },
};
