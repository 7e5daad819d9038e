import { toRadians, type TraceImage } from '@atrio/engine';
import {
  ColorMatrix,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { pictureColors } from '@/constants/theme';

import { type ToolFeedbackState, useToolFeedbackStore } from '../canvas/toolFeedbackStore';

interface TraceImageLayerProps {
  traceImage: TraceImage;
  image: SkImage;
  /** Draws white paper dark, so that light walls show over it. */
  isInverted: boolean;
}

const RADIANS_PER_DEGREE = toRadians(1);
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
/** Lets the dark lines of a transparent image show on the black canvas of the CAD palette. */
const BACKING_OPACITY = 0.4;
/** Adds 1 − 2 × luma to each channel, which inverts the lightness and keeps the hue. */
const INVERSION_MATRIX = [
  [0.4, -1.18, -0.22, 0, 1],
  [-0.6, -0.18, -0.22, 0, 1],
  [-0.6, -1.18, 0.78, 0, 1],
  [0, 0, 0, 1, 0],
].flat();

/** Draws a floor's picture in plan coordinates. It follows the tool's preview without a React render. */
export function TraceImageLayer({ traceImage, image, isInverted }: TraceImageLayerProps): ReactElement {
  const placement = useSharedValue(traceImage);
  useEffect(() => {
    function updatePlacement({ feedback }: ToolFeedbackState): void {
      placement.set(feedback.preview?.traceImage ?? traceImage);
    }
    updatePlacement(useToolFeedbackStore.getState());
    return useToolFeedbackStore.subscribe(updatePlacement);
  }, [placement, traceImage]);

  const opacity = useDerivedValue(() => placement.get().opacity);
  const transform = useDerivedValue(() => {
    const { x, y, rotation } = placement.get();
    return [{ translateX: x }, { translateY: y }, { rotate: rotation * RADIANS_PER_DEGREE }, { scaleY: -1 }];
  });
  const { width, height } = traceImage;
  const rect = { x: -width / 2, y: -height / 2, width, height };

  return (
    <Group transform={transform} opacity={opacity}>
      {!isInverted && <Rect rect={rect} color={pictureColors.paper} opacity={BACKING_OPACITY} />}
      <Image image={image} rect={rect} fit="fill" sampling={SAMPLING}>
        {isInverted && <ColorMatrix matrix={INVERSION_MATRIX} />}
      </Image>
    </Group>
  );
}
