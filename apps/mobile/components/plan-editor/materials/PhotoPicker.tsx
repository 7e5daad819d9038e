import { getCustomMaterials } from '@atrio/engine';
import type { ReactNode } from 'react';

import { PictureChoice, SectionHeading } from '@/components/ui';
import { useLanguage, useProject } from '@/lib/hooks';

import { EditMaterialRow } from './EditMaterialRow';
import { createMaterialOptions } from './materialOptions';
import { useCustomMaterialEditor } from './useCustomMaterialEditor';

interface PhotoPickerProps {
  label: string;
  materialId: string | null;
  onSelect: (materialId: string) => void;
}

const TILE_WIDTH = 98;
const PHOTO_ASPECT_RATIO = 1.5;

/** A row of the project's photos, with a tile that adds one. */
export function PhotoPicker({ label, materialId, onSelect }: PhotoPickerProps): ReactNode {
  const language = useLanguage();
  const editor = useCustomMaterialEditor(onSelect);
  const photos = getCustomMaterials(useProject()).filter(({ texture }) => texture);
  return (
    <>
      <SectionHeading title={label} />
      <PictureChoice
        accessibilityLabel={label}
        options={[editor.photoTile, ...createMaterialOptions(photos, language)]}
        value={materialId}
        tileWidth={TILE_WIDTH}
        aspectRatio={PHOTO_ASPECT_RATIO}
        onChange={onSelect}
      />
      <EditMaterialRow materialId={materialId} onEdit={editor.editMaterial} />
      {editor.sheet}
    </>
  );
}
