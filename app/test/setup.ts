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
// Under Jest, Reanimated walks each plain object that an animation refers to. Walking
// React Native's exports would load every native module, so they stop counting as plain.
Object.setPrototypeOf(require('react-native'), null);
// The bottom sheet library draws a warning from Reanimated for each of its hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
afterAll(removeScratchFolder);
