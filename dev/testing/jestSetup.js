import { configure } from '@testing-library/react-native';

// Each of these is the library's own published mock.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 10_000 });
