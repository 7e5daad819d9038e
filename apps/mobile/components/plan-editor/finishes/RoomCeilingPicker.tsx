import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import { type Room, updateRoom } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialSwatch } from '../materials/MaterialSwatch';
import { OptionalMaterialPicker } from '../materials/OptionalMaterialPicker';
import { useRunCommand } from '../useRunCommand';

export function RoomCeilingPicker({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation('finishes');
  const runCommand = useRunCommand();
  return (
    <OptionalMaterialPicker
      label={t('ceiling.title')}
      usage="wallFinish"
      defaultOption={{
        label: t('ceiling.standard'),
        picture: <MaterialSwatch materialId={FIXTURE_APPEARANCES.ceiling.id} />,
      }}
      materialId={room.ceilingMaterialId}
      onSelect={(ceilingMaterialId) =>
        runCommand((project) => updateRoom(project, room.id, { ceilingMaterialId }))
      }
    />
  );
}
