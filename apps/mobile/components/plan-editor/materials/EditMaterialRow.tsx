import { findEntity } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useProject } from '@/lib/hooks';

interface EditMaterialRowProps {
  materialId: string | null | undefined;
  onEdit: (materialId: string) => void;
}

/** Renders nothing unless `materialId` is one of the project's own colors and photos. */
export function EditMaterialRow({ materialId, onEdit }: EditMaterialRowProps): ReactNode {
  const { t } = useTranslation('finishes');
  const material = findEntity(useProject(), 'customMaterials', materialId ?? '');
  if (!material) return null;
  return (
    <ListRow
      icon="create-outline"
      color="accent"
      title={t('custom.edit', { name: material.name })}
      trailing={null}
      onPress={() => onEdit(material.id)}
    />
  );
}
