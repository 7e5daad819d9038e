import {
  type CommandResult,
  formatLength,
  getDownpipeCount,
  getRoofGeometry,
  GUTTER_LENGTH_PER_DOWNPIPE,
  hasAutomaticDownpipes,
  type Roof,
  type RoofChanges,
} from '@atrio/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, NumberField, SwitchRow } from '@/components/ui';
import { useDisplayFormat, useProject } from '@/lib/hooks';

interface RoofDrainageFieldsProps {
  roof: Roof;
  onChange: (changes: RoofChanges) => CommandResult;
}

export function RoofDrainageFields({ roof, onChange }: RoofDrainageFieldsProps): ReactElement {
  const { t } = useTranslation('site');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const { gutterLength } = getRoofGeometry(project, roof);
  return (
    <>
      <SwitchRow
        title={t('roof.gutters')}
        subtitle={t('roof.gutterLength', { length: formatLength(gutterLength, displayFormat) })}
        value={roof.gutters}
        onChange={(gutters) => onChange({ gutters })}
      />
      {roof.gutters && (
        <>
          <FieldRow>
            <NumberField
              label={t('roof.downpipes')}
              value={getDownpipeCount(project, roof)}
              onCommit={(downpipeCount) =>
                Number.isInteger(downpipeCount) ? onChange({ downpipeCount }) : t('roof.wholeNumber')
              }
            />
          </FieldRow>
          <SwitchRow
            title={t('roof.automaticDownpipes')}
            subtitle={t('roof.downpipeRule', {
              length: formatLength(GUTTER_LENGTH_PER_DOWNPIPE, displayFormat),
            })}
            value={hasAutomaticDownpipes(project, roof)}
            onChange={(isAutomatic) => onChange({ hasAutomaticDownpipes: isAutomatic })}
          />
        </>
      )}
    </>
  );
}
