import type { Primitive } from '@atrio/drawing';
import { getBoundsCorners, PALETTE_NAMES, type PaletteName } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanPreview } from '@/components/plan-editor/rendering/PlanPreview';
import { usePlanPalette } from '@/components/plan-editor/rendering/usePlanPalette';
import { PictureChoice } from '@/components/ui';
import { spacing } from '@/constants/theme';

const PREVIEW_SIZE = { width: 124, height: 72 };
const TILE_ASPECT_RATIO = 1.8;

const OUTER_FACES = getBoundsCorners({ minX: -0.2, minY: -0.2, maxX: 5.2, maxY: 2.8 });
const INNER_FACES = getBoundsCorners({ minX: 0, minY: 0, maxX: 5, maxY: 2.6 });
const WINDOW = getBoundsCorners({ minX: 0.8, minY: 2.6, maxX: 2.4, maxY: 2.8 });
const DOORWAY = getBoundsCorners({ minX: 0.6, minY: -0.22, maxX: 1.7, maxY: 0.02 });
const DOOR_LEAF = getBoundsCorners({ minX: 0.6, minY: 0, maxX: 0.66, maxY: 1.1 });
const BED = getBoundsCorners({ minX: 3.1, minY: 0.7, maxX: 4.6, maxY: 2.5 });
const PILLOW = getBoundsCorners({ minX: 3.3, minY: 2, maxX: 4.4, maxY: 2.35 });

const SAMPLE_ROOM: Primitive[] = [
  { type: 'polygon', layer: 'rooms', points: INNER_FACES, fill: { materialId: 'oak-boards' } },
  { type: 'polygon', layer: 'walls', points: OUTER_FACES, holes: [INNER_FACES], fill: 'layer' },
  { type: 'polygon', layer: 'windows', points: WINDOW, fill: 'background', lineWeight: 'thin' },
  { type: 'polygon', layer: 'doors', points: DOORWAY, fill: 'background' },
  { type: 'polygon', layer: 'doors', points: DOOR_LEAF, fill: 'layer' },
  {
    type: 'arc',
    layer: 'doors',
    center: DOOR_LEAF[0],
    radius: 1.1,
    startAngle: 0,
    endAngle: 90,
    lineWeight: 'thin',
  },
  { type: 'polygon', layer: 'objects', points: BED, fill: 'background', lineWeight: 'thin' },
  { type: 'polygon', layer: 'objects', points: PILLOW, lineWeight: 'thin' },
];

function PalettePicture({ paletteName }: { paletteName: PaletteName }): ReactNode {
  const { background } = usePlanPalette(paletteName);
  return (
    <View style={[StyleSheet.absoluteFill, styles.picture, { backgroundColor: background }]}>
      <PlanPreview primitives={SAMPLE_ROOM} paletteName={paletteName} {...PREVIEW_SIZE} />
    </View>
  );
}

interface PaletteChoiceProps {
  value: PaletteName;
  onChange: (paletteName: PaletteName) => void;
}

export function PaletteChoice({ value, onChange }: PaletteChoiceProps): ReactNode {
  const { t } = useTranslation('settings');
  const options = PALETTE_NAMES.map((paletteName) => ({
    value: paletteName,
    label: t(`palette.${paletteName}`),
    picture: <PalettePicture paletteName={paletteName} />,
  }));

  return (
    <View style={styles.choice}>
      <PictureChoice
        accessibilityLabel={t('palette.title')}
        options={options}
        value={value}
        onChange={onChange}
        columnCount={options.length}
        aspectRatio={TILE_ASPECT_RATIO}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingTop: spacing.sm },
  picture: { alignItems: 'center', justifyContent: 'center' },
});
