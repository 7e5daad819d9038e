import { scheduleOnRN } from 'react-native-worklets';

function reportFatalError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}

/**
 * Returns the result of `callback`, or undefined after handing its error to the fatal error handler of the
 * JavaScript thread. In a release build, an error that leaves a worklet ends the app without a save.
 */
export function runGuarded<Result>(callback: () => Result): Result | undefined {
  'worklet';
  try {
    return callback();
  } catch (error) {
    scheduleOnRN(reportFatalError, error);
    return undefined;
  }
}
