import type { ReactNode } from 'react';

import { getPlacementPhase } from '@/lib/ar/placement';
import { useServices } from '@/lib/hooks';

import { useArState } from './arContext';
import { CameraFrame } from './CameraFrame';
import { PlacementControls } from './PlacementControls';
import { PlacementGestures } from './PlacementGestures';
import { Reticle } from './Reticle';
import { ScaleControls } from './ScaleControls';
import { ScanAnimation } from './ScanAnimation';

/** The native view of a running session, under its controls. */
export function SessionView(): ReactNode {
  const { arSession } = useServices();
  const phase = useArState((state) => getPlacementPhase(state.placement));
  const background = (
    <>
      <arSession.SceneView />
      <PlacementGestures />
      {phase === 'scanning' && <ScanAnimation />}
      {(phase === 'aiming' || phase === 'moving') && <Reticle />}
    </>
  );
  return (
    <CameraFrame background={background} topControls={<ScaleControls />}>
      <PlacementControls phase={phase} />
    </CameraFrame>
  );
}
