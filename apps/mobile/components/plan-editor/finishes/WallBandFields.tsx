import {
  type Command,
  DEFAULT_SKIRTING,
  DEFAULT_WAINSCOT,
  getFloor,
  roundCoordinate,
  SLAB_THICKNESS,
  type WallBand,
} from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, LengthField, SwitchRow } from '@/components/ui';
import { JOINERY_MATERIALS, WAINSCOT_MATERIALS } from '@/lib/catalog/featuredMaterials';
import { useApplyCommand, useProject } from '@/lib/hooks';
import { LENGTH_RANGES } from '@/lib/lengthRanges';

import { MaterialPicker } from '../materials/MaterialPicker';
import { useRunCommand } from '../useRunCommand';

const BAND_KINDS = {
  wainscot: {
    defaultBand: DEFAULT_WAINSCOT,
    range: LENGTH_RANGES.wainscotHeight,
    featuredMaterials: WAINSCOT_MATERIALS,
  },
  skirting: {
    defaultBand: DEFAULT_SKIRTING,
    range: LENGTH_RANGES.skirtingHeight,
    featuredMaterials: JOINERY_MATERIALS,
  },
};

/** A band ends at least this far below the ceiling, in meters, so that the finish above it shows. */
const MIN_CEILING_GAP = 0.05;

interface WallBandFieldsProps {
  kind: keyof typeof BAND_KINDS;
  floorId: string;
  band: WallBand | undefined;
  /** Returns the command that stores a band, or that removes it. */
  createCommand: (band: WallBand | undefined) => Command;
}

/** A switch for a wainscot or skirting, followed by its height and material while it is on. */
export function WallBandFields({ kind, floorId, band, createCommand }: WallBandFieldsProps): ReactNode {
  const { t } = useTranslation('finishes');
  const applyCommand = useApplyCommand();
  const runCommand = useRunCommand();
  const floor = getFloor(useProject(), floorId);
  const { defaultBand, range, featuredMaterials } = BAND_KINDS[kind];
  const maxHeight = Math.min(range.max, roundCoordinate(floor.height - SLAB_THICKNESS - MIN_CEILING_GAP));

  return (
    <>
      <SwitchRow
        title={t(`${kind}.title`)}
        subtitle={t(`${kind}.description`)}
        hasDivider={!band}
        value={band !== undefined}
        onChange={(isOn) => runCommand(createCommand(isOn ? defaultBand : undefined))}
      />
      {band && (
        <>
          <FieldRow>
            <LengthField
              label={t(`${kind}.height`)}
              imperialUnit="inches"
              value={band.height}
              range={{ ...range, max: maxHeight }}
              onCommit={(height) => applyCommand(createCommand({ ...band, height }))}
            />
          </FieldRow>
          <MaterialPicker
            label={t(`${kind}.material`)}
            usage="wallFinish"
            featuredMaterials={featuredMaterials}
            materialId={band.materialId}
            onSelect={(materialId) => runCommand(createCommand({ ...band, materialId }))}
          />
        </>
      )}
    </>
  );
}
