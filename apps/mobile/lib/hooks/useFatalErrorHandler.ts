import { useEffect, useEffectEvent } from 'react';

/**
 * Receives the uncaught errors of guarded worklets, gesture callbacks, event listeners and timers. No error boundary
 * catches them, and React Native's own handler ends a release build before pending edits are saved.
 */
export function useFatalErrorHandler(onFatalError: (error: unknown) => void): void {
  const handleFatalError = useEffectEvent(onFatalError);

  useEffect(() => {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal) handleFatalError(error);
      else previousHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  }, []);
}
