import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

const PHONE_DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };
beforeEach(() =>
  Dimensions.set({ window: PHONE_DISPLAY, screen: PHONE_DISPLAY }),
);

// Screens wait for real files, SQLite and worker threads.
configure({ asyncUtilTimeout: 20000 });
