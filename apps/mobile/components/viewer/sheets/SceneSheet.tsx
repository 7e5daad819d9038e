import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';

import { Sheet, SheetHostContext } from '@/components/ui';

import { useViewer, useViewerState } from '../viewerContext';

const MAX_HEIGHT_RATIO = 0.58;

type SceneSheetProps = Omit<ComponentProps<typeof Sheet>, 'onClose'> & { onClose?: () => void };

/** Keeps the building visible above or beside the non-modal sheet among `children`. */
export function SceneSheetHost({ children }: PropsWithChildren): ReactNode {
  const { store } = useViewer();
  return (
    <SheetHostContext value={{ onInsetsChange: (sheetInsets) => store.setState({ sheetInsets }) }}>
      {children}
    </SheetHostContext>
  );
}

/** A sheet that leaves the scene usable. */
export function SceneSheet(props: SceneSheetProps): ReactNode {
  const closeSheet = useViewerState((state) => state.closeSheet);
  return (
    <SceneSheetHost>
      <Sheet isModal={false} maxHeightRatio={MAX_HEIGHT_RATIO} onClose={closeSheet} {...props} />
    </SceneSheetHost>
  );
}
