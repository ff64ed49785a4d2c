// Parts with heavy libraries behind them. Browsers fetch each when it is first drawn.
export { QrCode } from './QrCode';
export { Sheet } from './Sheet';
export { SwipeRow } from './SwipeRow';
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
