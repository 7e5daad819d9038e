import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ArController, ArState } from '@/lib/ar/arController';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';

export const ArContext = createContext<ArController | null>(null);

export function useArController(): ArController {
  return useRequiredContext(ArContext, 'ArProvider');
}

export function useArState<Value>(selectValue: (state: ArState) => Value): Value {
  return useStore(useArController().store, selectValue);
}
