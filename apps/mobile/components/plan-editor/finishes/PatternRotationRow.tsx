import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { hasDirection } from '@/lib/catalog/materialDirection';

interface PatternRotationRowProps {
  /** The finishes of the wall. */
  materialIds: (string | null | undefined)[];
  isRotated: boolean;
  onChange: (isRotated: boolean) => void;
}

/** Turns the boards or tiles of a wall. It renders nothing for a wall that has none. */
export function PatternRotationRow({ materialIds, isRotated, onChange }: PatternRotationRowProps): ReactNode {
  const { t } = useTranslation('finishes');
  if (!materialIds.some((materialId) => materialId && hasDirection(materialId))) return null;
  return <SwitchRow title={t('rotation')} value={isRotated} onChange={onChange} />;
}
