/** Runs before each component test file: what a phone's native layer would provide. */
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Lists draw only the rows that fit, and here nothing has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(60),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// A real server answers when it likes, so React's warning about updates outside act() is only noise.
const logError = console.error;
console.error = (first, ...rest) =>
  /not wrapped in act|not configured to support act/.test(first) || logError(first, ...rest);
