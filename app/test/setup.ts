import './appState';

import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

import { removeScratchFolder } from './scratchFolder';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// The bottom sheet library draws a warning from Reanimated for each of its hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
afterAll(removeScratchFolder);
