import '@shopify/flash-list/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Exceeds the interval at which TodayProvider polls the clock.
configure({ asyncUtilTimeout: 15_000 });

// The whole app runs on real timers, so libraries update state between act scopes. React would warn of each update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
