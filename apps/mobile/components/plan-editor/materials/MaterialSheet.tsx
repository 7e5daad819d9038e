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

import { createMaterialOptions } from './materialOptions';

interface MaterialSheetProps {
  title: string;
  usage: MaterialUsage;
  materialId: string | null;
  /** Choices that are not catalog materials, shown first. */
  leadingOptions?: PictureOption<string>[];
  onSelect: (materialId: string) => void;
  onClose: () => void;
  /** Controls above the category filter. */
  children?: ReactNode;
}

const COLUMN_COUNT = 3;
const SWATCH_ASPECT_RATIO = 1.5;

/** All materials of a usage, as a grid by category. Choosing one closes the sheet. */
export function MaterialSheet({
  title,
  usage,
  materialId,
  leadingOptions,
  onSelect,
  onClose,
  children,
}: MaterialSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<MaterialCategory | 'all'>('all');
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

  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <View style={styles.filters}>
        {children}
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
