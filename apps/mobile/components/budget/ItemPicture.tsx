import { type ConstructionItemId, findOpeningStyle } from '@atrio/catalog';
import { type BudgetItem, getPieceMaterialId } from '@atrio/engine';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '@/components/catalog/ItemThumbnail';
import { MaterialSwatch } from '@/components/plan-editor/materials/MaterialSwatch';
import { OpeningStylePicture } from '@/components/plan-editor/openings/OpeningStylePicture';
import { RoofOpeningStylePicture } from '@/components/plan-editor/openings/RoofOpeningStylePicture';
import { Icon, type IconName } from '@/components/ui';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

type ItemPictureProps = Pick<BudgetItem, 'itemId' | 'itemKind'>;

const PICTURE_SIZE = 36;

const CONSTRUCTION_ICONS: Record<ConstructionItemId, IconName> = {
  foundations: { material: 'format-vertical-align-bottom' },
  'ground-slab': { material: 'layers-outline' },
  'floor-slab': { material: 'layers-triple-outline' },
  'roof-structure': { material: 'home-roof' },
  'allowance-electrical': 'flash-outline',
  'allowance-plumbing': 'water-outline',
  'allowance-heating': { material: 'radiator' },
  'skirting-standard': { material: 'border-bottom-variant' },
  'system-log': { material: 'view-sequential-outline' },
  'system-timber-frame': { material: 'fence' },
  'system-post-beam': { material: 'pillar' },
  'system-adobe': { material: 'wall' },
  'system-rammed-earth': { material: 'layers-triple-outline' },
  'system-quincha': { material: 'grid' },
  'gable-walls': { material: 'triangle-outline' },
  skirting: { material: 'border-bottom-variant' },
  gutter: 'rainy-outline',
  downpipe: { material: 'pipe' },
  'stair-step-straight': { material: 'stairs' },
  'stair-step-l': { material: 'stairs' },
  'stair-step-u': { material: 'stairs' },
  'stair-step-spiral': { material: 'stairs' },
  'porch-post': { material: 'pillar' },
  'porch-beam': { material: 'awning-outline' },
  'level-step': { material: 'stairs' },
  'handrail-balusters': { material: 'fence' },
  'handrail-glass': { material: 'mirror-rectangle' },
  'ramp-slab': { material: 'slope-uphill' },
  elevator: { material: 'elevator-passenger-outline' },
  'elevator-stop': { material: 'elevator' },
  'kitchen-run-base': { material: 'countertop-outline' },
  'kitchen-run-wall': { material: 'cupboard-outline' },
  'kitchen-run-worktop': { material: 'saw-blade' },
  'kitchen-run-drawers': { material: 'dresser-outline' },
  'kitchen-run-sink': { material: 'faucet-variant' },
  'kitchen-run-hob': { material: 'stove' },
  'kitchen-run-oven': { material: 'toaster-oven' },
  'kitchen-run-dishwasher': { material: 'dishwasher' },
  'kitchen-run-hood': { material: 'air-filter' },
  'earthwork-cut': { material: 'excavator' },
  'earthwork-fill': { material: 'dump-truck' },
  'wall-demolition': { material: 'hammer' },
  'rubble-disposal': { material: 'dump-truck' },
  'opening-cutting': { material: 'circular-saw' },
  'opening-closing': { material: 'wall' },
  'door-removal': { material: 'door-open' },
  'window-removal': { material: 'window-closed-variant' },
  'opening-relocation': { material: 'swap-horizontal' },
  'fixture-removal': { material: 'wrench-outline' },
  'fixture-relocation': { material: 'pipe-wrench' },
  'service-point-removal': { material: 'power-plug-off-outline' },
  'service-point-relocation': { material: 'power-plug-outline' },
  'kitchen-removal': { material: 'countertop-outline' },
  'kitchen-refitting': { material: 'tools' },
  'stair-demolition': { material: 'stairs-down' },
  'elevator-removal': { material: 'elevator-passenger-off-outline' },
  'roof-demolition': { material: 'home-roof' },
  'roofing-removal': { material: 'home-roof' },
  'paving-demolition': { material: 'pickaxe' },
  'flooring-removal': { material: 'layers-remove' },
  'cladding-removal': { material: 'grid-off' },
  'skirting-removal': { material: 'minus' },
  'floor-repair': { material: 'texture-box' },
  'plaster-repair': { material: 'format-paint' },
};

function PictureContent({ itemId, itemKind }: ItemPictureProps): ReactNode {
  const styles = useStyles();
  switch (itemKind) {
    case 'material':
      return <MaterialSwatch materialId={itemId} />;
    case 'customFinish':
      return <MaterialSwatch materialId={getPieceMaterialId(itemId)} />;
    case 'construction':
      return <Icon name={CONSTRUCTION_ICONS[itemId as ConstructionItemId]} color="primary" />;
    case 'opening': {
      const openingStyle = findOpeningStyle(itemId);
      return (
        <View style={styles.fill}>
          {openingStyle ? (
            <OpeningStylePicture openingStyle={openingStyle} />
          ) : (
            <RoofOpeningStylePicture styleId={itemId} />
          )}
        </View>
      );
    }
    case 'labor':
      return <Icon name={{ material: 'account-hard-hat-outline' }} color="primary" />;
    case 'rate':
      return <Icon name={{ material: 'percent-outline' }} color="primary" />;
    case 'custom':
      return <Icon name="create-outline" color="primary" />;
    case 'namedBox':
      return <Icon name="cube-outline" color="primary" />;
    case 'object':
      return <ItemThumbnail catalogId={itemId} />;
    case 'unknown':
      return <Icon name="help-outline" color="textSecondary" />;
  }
}

export const ItemPicture = memo(function ItemPicture(props: ItemPictureProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <PictureContent {...props} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { width: '100%', height: '100%' },
}));
