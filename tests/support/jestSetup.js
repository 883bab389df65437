const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// The query cache's garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

const EXPECTED_MESSAGES = [
  // Responses of a real HTTP server arrive between a test's steps, outside act().
  'not wrapped in act(',
  // The test renderer has no native scroll views for the bottom sheet to find.
  "Couldn't find the scrollable node handle id",
];

for (const method of ['error', 'warn']) {
  const writeMessage = console[method];
  console[method] = (message, ...details) => {
    if (
      !EXPECTED_MESSAGES.some(expected => String(message).includes(expected))
    ) {
      writeMessage(message, ...details);
    }
  };
}
