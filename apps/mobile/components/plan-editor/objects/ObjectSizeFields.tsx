import { getObjectSize, type PlacedObject, resetObjectSize, resizeObject, roundToStep } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, ListRow, SwitchRow } from '@/components/ui';
import { useApplyCommand, useDisplayFormat } from '@/lib/hooks';
import { getObjectSizeRange } from '@/lib/lengthRanges';

const DIMENSIONS = ['width', 'depth', 'height'] as const;
const CENTIMETER = 0.01;

export function ObjectSizeFields({ object }: { object: PlacedObject }): ReactNode {
  const { t } = useTranslation('objects');
  const applyCommand = useApplyCommand();
  const [keepsProportions, setKeepsProportions] = useState(false);
  const isMetric = useDisplayFormat().unitSystem === 'metric';
  const size = getObjectSize(object);
  const isResized = [object.scale, ...object.axisScale].some((factor) => factor !== 1);

  /** Rounds the measured size of a model, but never a length that the user set. */
  function getDisplayedLength(length: number, axisIndex: number): number {
    return isMetric && object.scale * object.axisScale[axisIndex] === 1
      ? roundToStep(length, CENTIMETER)
      : length;
  }

  return (
    <>
      <FieldRow>
        {DIMENSIONS.map((dimension, axisIndex) => (
          <LengthField
            key={dimension}
            label={t(`properties.${dimension}`)}
            value={getDisplayedLength(size[dimension], axisIndex)}
            range={getObjectSizeRange(size[dimension])}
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
