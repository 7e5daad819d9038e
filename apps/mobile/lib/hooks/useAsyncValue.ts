import { useCallback, useEffect, useState } from 'react';

type AsyncState<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

export type AsyncValue<Value> = AsyncState<Value> & { reload: () => void };

/**
 * Calls the memoized function `load`, again whenever it changes or `reload` is called. The previous result stays
 * in place until the latest call settles. `signal` aborts when a call's result is no longer needed.
 */
export function useAsyncValue<Value>(load: (signal: AbortSignal) => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => {
    const controller = new AbortController();
    function settleState(nextState: AsyncState<Value>): void {
      if (!controller.signal.aborted) setState(nextState);
    }
    load(controller.signal).then(
      (value) => settleState({ status: 'loaded', value }),
      (error: unknown) => settleState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [load, reloadCount]);

  return { ...state, reload };
}
