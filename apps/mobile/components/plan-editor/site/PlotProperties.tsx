import {
  findEntity,
  formatArea,
  formatPercent,
  getPlotCoverage,
  setPlotSetback,
  setPlotSideLength,
  updateProject,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, FieldRow, LengthField, NumberField, SectionHeading } from '@/components/ui';
import { useApplyCommand, useDisplayFormat, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import type { ElementPropertiesProps } from '../editorProps';
import { ElementSheet } from '../properties/ElementSheet';
import { RotationRow } from '../properties/RotationRow';
import { PlotSideFields } from './PlotSideFields';

export function PlotProperties({ elementId }: ElementPropertiesProps): ReactNode {
  const { t } = useTranslation('plot');
  const project = useProject();
  const displayFormat = useDisplayFormat();
  const applyCommand = useApplyCommand();
  const plot = findEntity(project, 'plots', elementId);
  if (!plot) return null;

  const element = { kind: 'plot', id: elementId } as const;
  const { area, builtArea, coveragePercent } = getPlotCoverage(project, plot);
  const [{ setback: firstSetback }] = plot.sides;
  const commonSetback = plot.sides.every(({ setback }) => setback === firstSetback) ? firstSetback : null;

  return (
    <ElementSheet
      element={element}
      title={t('title')}
      subtitle={t('summary', {
        area: formatArea(area, displayFormat),
        coverage: formatPercent(coveragePercent, displayFormat.language),
      })}
      moreFields={
        <>
          <SectionHeading title={t('sideSetbacks')} />
          <PlotSideFields
            plot={plot}
            valueName="setback"
            onCommit={(index, setback) =>
              applyCommand((current) => setPlotSetback(current, elementId, setback, index))
            }
          />
          <AppText variant="caption" color="textSecondary">
            {t('coverageRule', { builtArea: formatArea(builtArea, displayFormat) })}
          </AppText>
          <RotationRow element={element} />
        </>
      }
    >
      <PlotSideFields
        plot={plot}
        valueName="length"
        onCommit={(index, length) =>
          applyCommand((current) => setPlotSideLength(current, elementId, index, length))
        }
      />
      <FieldRow>
        <LengthField
          label={t('commonSetback')}
          value={commonSetback}
          placeholder={t('mixedSetbacks')}
          range={LENGTH_RANGES.setback}
          onCommit={(setback) => applyCommand((current) => setPlotSetback(current, elementId, setback))}
        />
        <NumberField
          label={t('northAngle')}
          suffix="°"
          value={project.northAngle}
          isSigned
          onCommit={(northAngle) => applyCommand((current) => updateProject(current, { northAngle }))}
        />
      </FieldRow>
    </ElementSheet>
  );
}
