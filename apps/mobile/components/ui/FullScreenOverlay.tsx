import type { ReactNode } from 'react';

import { useBackHandler } from '@/lib/hooks/useBackHandler';

import { Overlay } from './Overlay';
import { Screen } from './Screen';

interface FullScreenOverlayProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A screen over the current one, for a canvas that shares its state. It is open while it is mounted. */
export function FullScreenOverlay({ onClose, ...screenProps }: FullScreenOverlayProps): ReactNode {
  useBackHandler(onClose);
  return (
    <Overlay>
      <Screen {...screenProps} isScrollable={false} isFullWidth onBack={onClose} />
    </Overlay>
  );
}
