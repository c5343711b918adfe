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

// Their results and real timers arrive at any time, so no `act` scope can contain every
// update. Testing Library still enables the flag inside its own `act` calls.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
