import { resolveRoofOpeningStyle } from '@atrio/catalog';
import {
  type Command,
  findEntity,
  findRoofCut,
  formatLength,
  type RoofOpeningChanges,
  updateRoofOpening,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, SectionHeading } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useLanguage, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { ExistingSwitch } from '../designs/ExistingSwitch';
import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';
import { useRunCommand } from '../useRunCommand';
import { RoofOpeningStyleChoice } from './RoofOpeningStyleChoice';

const SIZE_FIELDS = ['width', 'height'] as const;

export function RoofOpeningProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation(['editor', 'site']);
  const language = useLanguage();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const project = useProject();
  const opening = findEntity(project, 'roofOpenings', elementId);
  if (!opening) return null;

  const sizeText = SIZE_FIELDS.map((field) => formatLength(opening[field], displayFormat, 'inches')).join(
    ' × ',
  );

  function createUpdate(changes: RoofOpeningChanges): Command {
    return (current) => updateRoofOpening(current, elementId, changes);
  }

  return (
    <ElementSheet
      element={{ kind: 'roofOpening', id: elementId }}
      title={resolveRoofOpeningStyle(opening.styleId).name[language]}
      subtitle={findRoofCut(project, opening) ? sizeText : t('site:roofOpening.unbuilt')}
      moreFields={<ExistingSwitch element={{ kind: 'roofOpening', id: opening.id }} />}
    >
      <FieldRow>
        {SIZE_FIELDS.map((field) => (
          <LengthField
            key={field}
            label={t(`fields.${field}`)}
            imperialUnit="inches"
            value={opening[field]}
            range={LENGTH_RANGES.roofOpeningSize}
            onCommit={(length) => applyCommand(createUpdate({ [field]: length }))}
          />
        ))}
      </FieldRow>
      <SectionHeading title={t('opening.style')} />
      <RoofOpeningStyleChoice
        styleId={opening.styleId}
        onChange={(styleId) => runCommand(createUpdate({ styleId }))}
      />
    </ElementSheet>
  );
}
