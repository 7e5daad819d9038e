import type { PaperName } from '@atrio/drawing';
import type { UnitSystem } from '@atrio/engine';

export type ExportFormat = 'pdf' | 'dxf' | 'glb' | 'obj' | 'stl' | 'json';

export interface ExportOptions {
  format: ExportFormat;
  paperName: PaperName;
  /** The denominator of an STL file's print scale. */
  printScale: number;
  includesFurniture: boolean;
  includesTerrain: boolean;
  /** It applies only to a part of a building. A whole building always has its elevations. */
  includesElevations: boolean;
  includesBudget: boolean;
}

export const PRINT_SCALES: Record<UnitSystem, number[]> = {
  metric: [1, 50, 100, 200, 500],
  imperial: [1, 48, 96, 192, 480],
};

const UNIT_DEFAULTS: Record<UnitSystem, Pick<ExportOptions, 'paperName' | 'printScale'>> = {
  metric: { paperName: 'a3', printScale: 100 },
  imperial: { paperName: 'tabloid', printScale: 96 },
};

/** A print starts with the building alone: furniture is too fine to print, and the site too large. */
export function getDefaultExportOptions(format: ExportFormat, unitSystem: UnitSystem): ExportOptions {
  const isPrint = format === 'stl';
  return {
    format,
    ...UNIT_DEFAULTS[unitSystem],
    includesFurniture: !isPrint,
    includesTerrain: !isPrint,
    includesElevations: false,
    includesBudget: false,
  };
}
