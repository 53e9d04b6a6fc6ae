/* eslint-env jest */

// Jest has no server, so the socket never connects. Tests raise events through `io.mock.results`.
jest.mock('socket.io-client', () => {
  const { EventEmitter } = require('node:events');
  const createSocket = () =>
    Object.assign(new EventEmitter(), { io: new EventEmitter(), close() {} });
  return { io: jest.fn(createSocket) };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// As in Playwright. Otherwise a sheet would close only after its animation.
require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
require('../../src/hooks/useReducedMotion');

const { cleanupAsync, configure } = require('@testing-library/react-native/pure');

configure({ asyncUtilTimeout: 10_000 });

// The library's own hook yields to the event loop before it unmounts, so a pending timer of a list
// or the tab bar could update them outside act. Hooks run in order, so this one is added first.
afterEach(cleanupAsync);

// An unmounted query waits minutes for garbage collection, which must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: intervalId => clearInterval(intervalId),
});
