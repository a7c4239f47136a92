import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Live queries resolve on real SQLite outside act(), by design. Tests wait for their results with findBy queries.
const logError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    logError(message, ...details);
};

// react-native-drawer-layout reads InteractionManager on import. Remove this once it no longer does.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) logWarning(message, ...details);
};
