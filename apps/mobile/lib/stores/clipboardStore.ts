import type { ElementClipboard } from '@atrio/engine';
import { create } from 'zustand';

/** The copied elements. They outlast the editor, so that another project can paste them. */
export const useClipboardStore = create<{ clipboard: ElementClipboard | null }>()(() => ({
  clipboard: null,
}));
