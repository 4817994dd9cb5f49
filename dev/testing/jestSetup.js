import { configure } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

// Each of these is the library's own published mock.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('@shopify/flash-list/jestSetup');

// Quotas reset at UTC midnight and History groups rows by day, so each file starts at noon.
const getRealTime = Date.now;
const offsetMs = new Date().setUTCHours(12, 0, 0, 0) - getRealTime();
Date.now = () => getRealTime() + offsetMs;

configure({ asyncUtilTimeout: 10_000 });
setUpTests();
// @gorhom/bottom-sheet triggers a Reanimated warning in each of its hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Screen tests run the whole app, whose own timers update it outside of act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
