import {
  findOpeningStyle,
  getDefaultOpeningStyle,
  type OpeningKind,
  resolveOpeningStyle,
} from '@atrio/catalog';
import {
  type CommandResult,
  findEntity,
  findWallCurve,
  formatLength,
  type OpeningChanges,
  setOpeningStyle,
  updateOpening,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldRow, LengthField, SectionHeading, SegmentedControl } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useLanguage, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { ExistingSwitch } from '../designs/ExistingSwitch';
import type { ElementPropertiesProps } from '../editorProps';
import { OpeningMaterialPickers } from '../finishes/OpeningMaterialPickers';
import { ElementSheet } from '../properties/ElementSheet';
import { useRunCommand } from '../useRunCommand';
import { OpeningStyleChoice } from './OpeningStyleChoice';

const OPENING_KINDS: OpeningKind[] = ['door', 'window'];

export function OpeningProperties({ elementId: openingId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const currentProject = useProject();
  const opening = findEntity(currentProject, 'openings', openingId);
  if (!opening) return null;

  const styleName =
    findOpeningStyle(opening.styleId)?.shortName[language] ?? t('materials.unknown', { id: opening.styleId });
  const sizeText = [opening.width, opening.height]
    .map((length) => formatLength(length, displayFormat, 'inches'))
    .join(' × ');
  const { operation } = resolveOpeningStyle(opening);
  const hasLeaf = operation !== 'none' && operation !== 'fixed';

  function changeOpening(changes: OpeningChanges): CommandResult {
    return applyCommand((project) => updateOpening(project, openingId, changes));
  }

  function selectStyle(styleId: string): void {
    runCommand((project) => setOpeningStyle(project, openingId, styleId));
  }

  const moreFields = (
    <>
      <SectionHeading title={t('opening.kind')} />
      <FieldRow>
        <SegmentedControl
          accessibilityLabel={t('opening.kind')}
          options={OPENING_KINDS.map((kind) => ({ value: kind, label: t(`opening.${kind}`) }))}
          value={opening.kind}
          onChange={(kind) => kind !== opening.kind && selectStyle(getDefaultOpeningStyle(kind).id)}
        />
      </FieldRow>
      {!findWallCurve(currentProject, opening.wallId) && (
        <FieldRow>
          <LengthField
            label={t('opening.offset')}
            value={opening.offset}
            range={LENGTH_RANGES.distance}
            onCommit={(offset) => changeOpening({ offset })}
          />
        </FieldRow>
      )}
      <ExistingSwitch element={{ kind: 'opening', id: opening.id }} />
    </>
  );

  return (
    <ElementSheet
      element={{ kind: 'opening', id: openingId }}
      title={t(`opening.${opening.kind}`)}
      subtitle={`${styleName} · ${sizeText}`}
      moreFields={moreFields}
    >
      <FieldRow>
        <LengthField
          label={t('fields.width')}
          imperialUnit="inches"
          value={opening.width}
          range={LENGTH_RANGES[opening.kind === 'door' ? 'doorWidth' : 'windowWidth']}
          onCommit={(width) => changeOpening({ width })}
        />
        <LengthField
          label={t('fields.height')}
          imperialUnit="inches"
          value={opening.height}
          range={LENGTH_RANGES.openingHeight}
          onCommit={(height) => changeOpening({ height })}
        />
        <LengthField
          label={t(opening.kind === 'door' ? 'opening.threshold' : 'opening.sill')}
          imperialUnit="inches"
          value={opening.sill}
          range={LENGTH_RANGES[opening.kind === 'door' ? 'doorThreshold' : 'windowSill']}
          onCommit={(sill) => changeOpening({ sill })}
        />
      </FieldRow>
      {hasLeaf && (
        <FieldRow>
          <Button
            variant="secondary"
            isCompact
            icon="swap-horizontal-outline"
            label={t('opening.flipHinge')}
            isRepeatable
            onPress={() => changeOpening({ hingeSide: opening.hingeSide === 'start' ? 'end' : 'start' })}
          />
          {opening.kind === 'door' && (
            <Button
              variant="secondary"
              isCompact
              icon="swap-vertical-outline"
              label={t('opening.flipSwing')}
              isRepeatable
              onPress={() => changeOpening({ swingSide: opening.swingSide === 'left' ? 'right' : 'left' })}
            />
          )}
        </FieldRow>
      )}
      <SectionHeading title={t('opening.style')} />
      <OpeningStyleChoice kind={opening.kind} styleId={opening.styleId} onChange={selectStyle} />
      <OpeningMaterialPickers opening={opening} />
    </ElementSheet>
  );
}
