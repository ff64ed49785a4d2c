import {
  type NavigationProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { type FunctionComponent, type ReactElement, useMemo } from 'react';
import { Provider } from 'react-redux';

import type { TabProps, TabRoutes } from '@app/navigation/routes';
import { useReplica } from '@app/store';

/** A tab that ignores the store while another tab is chosen, and catches up when it is shown. */
export function restingWhenHidden<Tab extends keyof TabRoutes>(
  Screen: FunctionComponent<TabProps<Tab>>,
): FunctionComponent<TabProps<Tab>> {
  return function RestingTab(props): ReactElement {
    const { store } = useReplica();
    const navigation = useNavigation<NavigationProp<TabRoutes>>();
    const { key } = useRoute();
    const resting = useMemo(
      () => ({
        ...store,
        subscribe(listener: () => void): () => void {
          const stopCatchingUp = navigation.addListener('focus', listener);
          const stopListening = store.subscribe(() => {
            // Not `isFocused`: a tab under another screen shows during the swipe back.
            const { routes, index } = navigation.getState();
            if (routes[index]?.key === key) listener();
          });
          return () => {
            stopCatchingUp();
            stopListening();
          };
        },
      }),
      [store, navigation, key],
    );
    return (
      <Provider store={resting}>
        <Screen {...props} />
      </Provider>
    );
  };
}
