import {
  getMaterialsByUsage,
  MATERIAL_CATEGORY_NAMES,
  type MaterialCategory,
  type MaterialUsage,
} from '@atrio/catalog';
import { groupItems } from '@atrio/engine';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  ChipRow,
  PictureChoice,
  type PictureOption,
  ScrollFrame,
  SectionHeading,
  Sheet,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { useBottomInset } from '@/lib/hooks/useBottomInset';

import { propertyStyles } from '../properties/propertyStyles';
import { createMaterialOptions } from './materialOptions';

interface MaterialSheetProps {
  title: string;
  usage: MaterialUsage;
  materialId: string | null;
  /** Choices that are not catalog materials, shown first. */
  leadingOptions?: PictureOption<string>[];
  /** The tiles that add a color or a photo. Empty if `usage` takes neither. */
  addTiles: PictureOption<string>[];
  /** The project's own colors and photos. */
  customOptions: PictureOption<string>[];
  onSelect: (materialId: string) => void;
  onEdit: (materialId: string) => void;
  onClose: () => void;
}

const COLUMN_COUNT = 3;
const SWATCH_ASPECT_RATIO = 1.5;

/** All materials of a usage, as a grid by category. Choosing one closes the sheet. */
export function MaterialSheet({
  title,
  usage,
  materialId,
  leadingOptions,
  addTiles,
  customOptions,
  onSelect,
  onEdit,
  onClose,
}: MaterialSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'finishes', 'common']);
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<MaterialCategory | 'all'>('all');
  const [isEditing, setIsEditing] = useState(false);
  const sections = [...groupItems(getMaterialsByUsage(usage), (material) => material.category)].map(
    ([category, materials]) => ({
      value: category,
      label: MATERIAL_CATEGORY_NAMES[category][language],
      materials,
    }),
  );

  function renderGrid(options: PictureOption<string>[]): ReactNode {
    return (
      <PictureChoice
        options={options}
        value={materialId}
        columnCount={COLUMN_COUNT}
        aspectRatio={SWATCH_ASPECT_RATIO}
        onChange={(id) => {
          onClose();
          onSelect(id);
        }}
      />
    );
  }

  function renderCustomSection(): ReactNode {
    const editButton = (
      <Button
        variant="link"
        isCompact
        label={t(isEditing ? 'common:actions.done' : 'finishes:custom.startEditing')}
        onPress={() => setIsEditing(!isEditing)}
        style={propertyStyles.headingLink}
      />
    );
    const editTiles = customOptions.map((option) => ({
      ...option,
      onPress: (): void => onEdit(option.value),
    }));
    return (
      <>
        <SectionHeading
          title={t(isEditing ? 'finishes:custom.editHint' : 'finishes:custom.title')}
          trailing={(isEditing || customOptions.length > 0) && editButton}
        />
        {renderGrid(isEditing ? editTiles : [...addTiles, ...customOptions])}
      </>
    );
  }

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View style={styles.filters}>
        <ChipRow
          options={[{ value: 'all', label: t('materials.allCategories') }, ...sections]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <ScrollFrame key={filter} bottomInset={bottomInset}>
        {(scrollProps) => (
          <ScrollView scrollEventThrottle={16} {...scrollProps}>
            {leadingOptions && filter === 'all' && renderGrid(leadingOptions)}
            {addTiles.length > 0 && filter === 'all' && renderCustomSection()}
            {sections
              .filter((section) => filter === 'all' || section.value === filter)
              .map((section) => (
                <Fragment key={section.value}>
                  <SectionHeading title={section.label} />
                  {renderGrid(createMaterialOptions(section.materials, language))}
                </Fragment>
              ))}
          </ScrollView>
        )}
      </ScrollFrame>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
