import { getObjectSize, type PlacedObject, resetObjectSize, resizeObject } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, ListRow, SwitchRow } from '@/components/ui';
import { useApplyCommand } from '@/lib/hooks';

const DIMENSIONS = ['width', 'depth', 'height'] as const;

export function ObjectSizeFields({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation('objects');
  const applyCommand = useApplyCommand();
  const [keepsProportions, setKeepsProportions] = useState(false);
  const size = getObjectSize(object);
  const isResized = [object.scale, ...object.axisScale].some((factor) => factor !== 1);
  return (
    <>
      <FieldRow>
        {DIMENSIONS.map((dimension) => (
          <LengthField
            key={dimension}
            label={t(`properties.${dimension}`)}
            value={size[dimension]}
            onCommit={(length) =>
              applyCommand((project) =>
                resizeObject(project, object.id, { dimension, length, keepsProportions }),
              )
            }
          />
        ))}
      </FieldRow>
      <SwitchRow
        title={t('properties.keepProportions')}
        value={keepsProportions}
        onChange={setKeepsProportions}
      />
      {isResized && (
        <ListRow
          title={t('properties.resetSize')}
          color="accent"
          trailing={null}
          onPress={() => applyCommand((project) => resetObjectSize(project, object.id))}
        />
      )}
    </>
  );
}
