import { CRASH_FIELD_LENGTHS } from '@mendward/domain';
import { Platform } from 'react-native';

const STACK_FRAME_PATTERN = /^\s*at .+|.*@.+:\d+:\d+$/;

// The stack begins with the message, which can quote what a user typed.
const getStackFrames = (error) =>
  String(error?.stack ?? '')
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .join('\n');

/** Returns `reportError(error, operation)`, which records a crash on the server and never rejects. */
export const createErrorReporter = (api) => async (error, operation) => {
  console.error(`Unexpected error: operation=${operation}`, error);
  const crash = {
    name: String(error?.code ?? error?.name ?? 'Error').slice(0, CRASH_FIELD_LENGTHS.name),
    operation: operation.slice(0, CRASH_FIELD_LENGTHS.operation),
    platform: Platform.OS,
    stack: getStackFrames(error).slice(0, CRASH_FIELD_LENGTHS.stack),
  };
  // A record that cannot be sent is dropped: reporting that failure would recurse.
  await api.callFunction('recordCrash', crash).catch(() => {});
};

/** Sends errors that nothing else catches to `reportError`. */
export const reportUncaughtErrors = (reportError) => {
  if (Platform.OS === 'web') {
    window.addEventListener('error', (event) => reportError(event.error, 'uncaught'));
    window.addEventListener('unhandledrejection', (event) => reportError(event.reason, 'unhandledRejection'));
    return;
  }
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    reportError(error, 'uncaught');
    defaultHandler(error, isFatal);
  });
};
