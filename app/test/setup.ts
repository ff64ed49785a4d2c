import './appState';

import { setUpTests } from 'react-native-reanimated';

import { removeScratchFolder } from './scratchFolder';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
afterAll(removeScratchFolder);
