import { useCallback, useEffect, useState } from 'react';

type AsyncState<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

export type AsyncValue<Value> = AsyncState<Value> & { reload: () => void };

/**
 * Calls the memoized function `load`, again whenever it changes or `reload` is called. The previous result stays
 * in place until the latest call settles.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  useEffect(() => {
    let isLatestCall = true;
    function settleState(nextState: AsyncState<Value>): void {
      if (isLatestCall) setState(nextState);
    }
    load().then(
      (value) => settleState({ status: 'loaded', value }),
      (error: unknown) => settleState({ status: 'failed', error }),
    );
    return () => {
      isLatestCall = false;
    };
  }, [load, reloadCount]);

  return { ...state, reload };
}
