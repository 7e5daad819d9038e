import { RENDERER_PARAMETERS } from '@atrio/scene';
import { Canvas, useFrame, useThree } from '@react-three/fiber/native';
import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useEffect, useRef } from 'react';

import { useIsAppActive } from '@/lib/hooks';

import { useViewer } from '../viewerContext';

interface SceneCanvasProps {
  onError: (error: unknown) => void;
}

/** A priority above 0 replaces React Three Fiber's own render call. */
const RENDER_PRIORITY = 1;
/** expo-gl replaces the buffers of a resized view on its own thread, which can discard the first frame. */
const RESIZE_REDRAW_DELAY_MS = 300;

function FrameLoop({ onError }: SceneCanvasProps): null {
  const { runtime } = useViewer();
  const { gl: renderer, invalidate, frameloop, size } = useThree();

  useEffect(() => {
    if (frameloop === 'never') return;
    return runtime.attachSurface({ renderer, requestFrame: () => invalidate() });
  }, [frameloop, invalidate, renderer, runtime]);

  const sizeKey = `${size.width} ${size.height}`;
  const previousSizeKeyRef = useRef(sizeKey);
  useEffect(() => {
    if (previousSizeKeyRef.current === sizeKey) return;
    previousSizeKeyRef.current = sizeKey;
    const timer = setTimeout(() => runtime.frames.invalidateScreen(), RESIZE_REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runtime, sizeKey]);

  useFrame((state) => {
    try {
      runtime.drawFrame(state.size);
    } catch (error) {
      onError(error);
    }
  }, RENDER_PRIORITY);
  return null;
}

/** The GL view. It draws on demand, and not at all behind another screen or in the background. */
export const SceneCanvas = memo(function SceneCanvas({ onError }: SceneCanvasProps): ReactNode {
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  return (
    <Canvas
      flat
      shadows="percentage"
      gl={RENDERER_PARAMETERS}
      frameloop={isAppActive && isFocused ? 'demand' : 'never'}
      pointerEvents="none"
    >
      <FrameLoop onError={onError} />
    </Canvas>
  );
});
