import type { ComponentProps, ReactNode } from 'react';

import { Sheet, SheetHostContext } from '@/components/ui';

import { useViewer, useViewerState } from '../viewerContext';

const MAX_HEIGHT_RATIO = 0.58;

type SceneSheetProps = Omit<ComponentProps<typeof Sheet>, 'onClose'> & { onClose?: () => void };

/** A sheet that leaves the scene usable, with the building visible above or beside it. */
export function SceneSheet(props: SceneSheetProps): ReactNode {
  const { store } = useViewer();
  const closeSheet = useViewerState((state) => state.closeSheet);
  return (
    <SheetHostContext value={{ onInsetsChange: (sheetInsets) => store.setState({ sheetInsets }) }}>
      <Sheet isModal={false} maxHeightRatio={MAX_HEIGHT_RATIO} onClose={closeSheet} {...props} />
    </SheetHostContext>
  );
}
