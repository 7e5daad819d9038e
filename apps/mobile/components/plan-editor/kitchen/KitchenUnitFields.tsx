import {
  getUnitWidthRange,
  KITCHEN_UNIT_KINDS,
  type KitchenUnit,
  type KitchenUnitKind,
  type Point,
  setKitchenUnit,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '@/components/catalog/ItemThumbnail';
import { LengthField, NoticeBanner, PictureChoice } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';

import { propertyStyles } from '../properties/propertyStyles';
import { useRunCommand } from '../useRunCommand';

interface KitchenUnitFieldsProps {
  runId: string;
  unit: KitchenUnit;
  /** The point at which `unit` was selected. */
  position: Point;
}

/** The catalog items whose thumbnails illustrate the kinds. */
const SAMPLE_IDS: Record<KitchenUnitKind, string> = {
  cupboard: 'kitchen-base',
  drawers: 'kitchen-base-drawers',
  sink: 'kitchen-sink',
  hob: 'kitchen-hob-gas',
  oven: 'kitchen-oven',
  hobAndOven: 'kitchen-hob-oven',
  dishwasher: 'dishwasher',
};
const TILE_WIDTH = 82;

export function KitchenUnitFields({ runId, unit, position }: KitchenUnitFieldsProps): ReactNode {
  const { t } = useTranslation('kitchen');
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const { kind, start, end } = unit;
  if (kind === 'corner' || kind === 'filler')
    return <NoticeBanner tone="info" message={t('cornerNotice')} style={propertyStyles.block} />;

  const widthRange = getUnitWidthRange(kind);
  return (
    <>
      <PictureChoice
        accessibilityLabel={t('unit')}
        options={KITCHEN_UNIT_KINDS.map((value) => ({
          value,
          label: t(`unitKinds.${value}`),
          picture: <ItemThumbnail catalogId={SAMPLE_IDS[value]} />,
        }))}
        value={kind}
        tileWidth={TILE_WIDTH}
        onChange={(value) =>
          runCommand((project) => setKitchenUnit(project, runId, position, { kind: value }))
        }
      />
      {widthRange.min < widthRange.max && (
        <LengthField
          label={t('unitWidth')}
          value={end - start}
          range={{ ...widthRange, typical: [widthRange.min, widthRange.max] }}
          onCommit={(width) =>
            applyCommand((project) => setKitchenUnit(project, runId, position, { kind, width }))
          }
        />
      )}
    </>
  );
}
