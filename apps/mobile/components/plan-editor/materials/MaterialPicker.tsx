import { type Material, type MaterialUsage } from '@atrio/catalog';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PictureChoice, type PictureOption, SectionHeading } from '@/components/ui';
import { getFeaturedMaterials } from '@/lib/catalog/featuredMaterials';
import { useLanguage } from '@/lib/hooks';

import { propertyStyles } from '../properties/propertyStyles';
import { useMaterialName } from '../useElementNames';
import { createMaterialOptions } from './materialOptions';
import { MaterialSheet } from './MaterialSheet';
import { MaterialSwatch } from './MaterialSwatch';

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
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const getMaterialName = useMaterialName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const options = [...(leadingOptions ?? []), ...createMaterialOptions(featuredMaterials, language)];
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
          <Button
            variant="link"
            isCompact
            label={t('materials.showAll')}
            accessibilityLabel={t('materials.showAllLabel', { label })}
            onPress={() => setIsSheetOpen(true)}
            style={propertyStyles.headingLink}
          />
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
      {isSheetOpen && (
        <MaterialSheet
          title={label}
          usage={usage}
          materialId={materialId}
          leadingOptions={leadingOptions}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
