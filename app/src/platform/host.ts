import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Host } from './contracts';
import { inTurn } from './inTurn';

// The server may be on a network with no internet, and no outside host is to be called.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const host: Host = {
  fixedServerUrl: null,

  watchOnline: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  exclusive: inTurn,
  tellOtherTabs: () => undefined,
  onOtherTabs: () => () => undefined,
  copyText: async text => Clipboard.setString(text),
};
