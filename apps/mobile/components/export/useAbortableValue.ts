import { useCallback, useEffect, useRef } from 'react';

import { type AsyncValue, useAsyncValue } from '@/lib/hooks/useAsyncValue';

/** Like `useAsyncValue`, but aborts the signal of a call when another replaces it or the component unmounts. */
export function useAbortableValue<Value>(load: (signal: AbortSignal) => Promise<Value>): AsyncValue<Value> {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return useAsyncValue(
    useCallback(() => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return load(controllerRef.current.signal);
    }, [load]),
  );
}
