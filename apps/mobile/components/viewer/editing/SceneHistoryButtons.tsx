import type { ReactNode } from 'react';

import { HistoryButtons } from '@/components/plan-editor/toolbar/HistoryButtons';
import { useProjectStore } from '@/lib/hooks';

/** Undo and Redo, from the first edit on. */
export function SceneHistoryButtons(): ReactNode {
  const hasHistory = useProjectStore(({ canUndo, canRedo }) => canUndo || canRedo);
  return hasHistory && <HistoryButtons />;
}
