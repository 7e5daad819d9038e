import {
  CUSTOM_MATERIAL_USAGES,
  findMaterial,
  getAppearance,
  type Material,
  type MaterialUsage,
} from '@atrio/catalog';
import { getCustomMaterials } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, PictureChoice, type PictureOption, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getFeaturedMaterials } from '@/lib/catalog/featuredMaterials';
import { useLanguage, useProject } from '@/lib/hooks';
import { useHasLargeText } from '@/lib/hooks/useFontScale';

import { propertyStyles } from '../properties/propertyStyles';
import { useMaterialName } from '../useElementNames';
import { EditMaterialRow } from './EditMaterialRow';
import { createMaterialOptions } from './materialOptions';
import { MaterialSheet } from './MaterialSheet';
import { MaterialSwatch } from './MaterialSwatch';
import { useCustomMaterialEditor } from './useCustomMaterialEditor';

interface MaterialPickerProps {
  label: string;
  usage: MaterialUsage;
  /** Null if the edited elements have different materials. */
  materialId: string | null;
  /** Choices that are not catalog materials, such as an object's original finish. */
  leadingOptions?: PictureOption<string>[];
  /** The materials in the row. The default is the common choices for `usage`. */
  featuredMaterials?: Material[];
  onSelect: (materialId: string) => void;
}

/** The row shows this many of the project's newest colors and photos. The sheet shows all. */
const FEATURED_CUSTOM_COUNT = 6;
/** A new color starts from the selected material, or else from this one. */
const START_COLOR_MATERIAL_ID = 'paint-sky';
const TILE_WIDTH = 98;
const SWATCH_ASPECT_RATIO = 1.75;

/** A row of swatches, with a sheet of all materials. */
export function MaterialPicker({
  label,
  usage,
  materialId,
  leadingOptions,
  featuredMaterials = getFeaturedMaterials(usage),
  onSelect,
}: MaterialPickerProps): ReactNode {
  const { t } = useTranslation(['editor', 'finishes']);
  const project = useProject();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const getMaterialName = useMaterialName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const editor = useCustomMaterialEditor((createdId) => {
    setIsSheetOpen(false);
    onSelect(createdId);
  });

  const takesCustomMaterials = CUSTOM_MATERIAL_USAGES.includes(usage);
  const { color } = findMaterial(materialId ?? '') ?? getAppearance(START_COLOR_MATERIAL_ID);
  const colorTile = editor.createColorTile(color);
  const addTiles = takesCustomMaterials ? [colorTile, editor.photoTile] : [];
  const customOptions = takesCustomMaterials
    ? createMaterialOptions(getCustomMaterials(project), language).reverse()
    : [];
  const options = [
    ...(leadingOptions ?? []),
    ...customOptions.slice(0, FEATURED_CUSTOM_COUNT),
    ...createMaterialOptions(featuredMaterials, language),
  ];
  if (materialId !== null && !options.some((option) => option.value === materialId)) {
    options.unshift({
      value: materialId,
      label: getMaterialName(materialId),
      picture: <MaterialSwatch materialId={materialId} />,
    });
  }

  return (
    <>
      <SectionHeading
        title={label}
        trailing={
          <View style={styles.links}>
            {takesCustomMaterials && !hasLargeText && (
              <Button
                variant="link"
                isCompact
                label={t('finishes:color.add')}
                accessibilityLabel={t('finishes:color.addLabel', { label })}
                onPress={colorTile.onPress}
                style={propertyStyles.headingLink}
              />
            )}
            <Button
              variant="link"
              isCompact
              label={t('materials.showAll')}
              accessibilityLabel={t('materials.showAllLabel', { label })}
              onPress={() => setIsSheetOpen(true)}
              style={propertyStyles.headingLink}
            />
          </View>
        }
      />
      <PictureChoice
        accessibilityLabel={label}
        options={options}
        value={materialId}
        tileWidth={TILE_WIDTH}
        aspectRatio={SWATCH_ASPECT_RATIO}
        onChange={onSelect}
      />
      <EditMaterialRow materialId={materialId} onEdit={editor.editMaterial} />
      {isSheetOpen && (
        <MaterialSheet
          title={label}
          usage={usage}
          materialId={materialId}
          leadingOptions={leadingOptions}
          addTiles={addTiles}
          customOptions={customOptions}
          onEdit={editor.editMaterial}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {editor.sheet}
    </>
  );
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', gap: spacing.md } });
