import { type CommandResult, getPlotSides, getVectorAngle, type Plot, splitIntoBatches } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField } from '@/components/ui';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { useCompassName } from './useCompassName';

interface PlotSideFieldsProps {
  plot: Plot;
  valueName: 'length' | 'setback';
  onCommit: (sideIndex: number, value: number) => CommandResult;
}

const COLUMN_COUNT = 2;
const RANGES = { length: LENGTH_RANGES.siteLength, setback: LENGTH_RANGES.setback };

/** One field for each side of a plot, named by its compass point. Sides that share one are numbered. */
export function PlotSideFields({ plot, valueName, onCommit }: PlotSideFieldsProps): ReactNode {
  const { t } = useTranslation('plot');
  const getCompassName = useCompassName();
  const sides = getPlotSides(plot);
  const names = sides.map(({ outward }) => getCompassName(getVectorAngle(outward)));

  function getLabel(sideIndex: number): string {
    const name = names[sideIndex];
    const label = t(`sideLabels.${valueName}`, { direction: name });
    const sameNameIndices = [...names.keys()].filter((index) => names[index] === name);
    return sameNameIndices.length > 1 ? `${label} ${sameNameIndices.indexOf(sideIndex) + 1}` : label;
  }

  return splitIntoBatches([...sides.keys()], COLUMN_COUNT).map((indices) => (
    <FieldRow key={indices[0]}>
      {indices.map((index) => (
        <LengthField
          key={index}
          label={getLabel(index)}
          value={sides[index][valueName]}
          range={RANGES[valueName]}
          onCommit={(value) => onCommit(index, value)}
        />
      ))}
    </FieldRow>
  ));
}
