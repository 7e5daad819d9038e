import type { PaperName, PlanStyle } from '@atrio/drawing';
import type { UnitSystem } from '@atrio/engine';

export const EXPORT_FORMATS = ['pdf', 'dxf', 'png', 'brochure', 'glb', 'obj', 'stl', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
/** The formats that are written without Skia and GL. */
export type ProjectFormat = Exclude<ExportFormat, 'png' | 'brochure'>;

export interface ExportOptions<Format extends ExportFormat = ExportFormat> {
  format: Format;
  paperName: PaperName;
  /** The denominator of an STL file's print scale. */
  printScale: number;
  includesFurniture: boolean;
  includesTerrain: boolean;
  planStyle: PlanStyle;
  /** The floor of a plan image. Defaults to the one nearest to the ground. */
  floorId?: string;
}

export const PRINT_SCALES: Record<UnitSystem, number[]> = {
  metric: [1, 50, 100, 200, 500],
  imperial: [1, 48, 96, 192, 480],
};

export const OFFICE_PAPER_NAMES: Record<UnitSystem, PaperName> = { metric: 'a4', imperial: 'letter' };

const UNIT_DEFAULTS: Record<UnitSystem, Pick<ExportOptions, 'paperName' | 'printScale'>> = {
  metric: { paperName: 'a3', printScale: 100 },
  imperial: { paperName: 'tabloid', printScale: 96 },
};

/** A print starts with the building alone: furniture is too fine to print, and the site too large. */
export function getDefaultExportOptions<Format extends ExportFormat>(
  format: Format,
  unitSystem: UnitSystem,
): ExportOptions<Format> {
  const isPrint = format === 'stl';
  return {
    format,
    ...UNIT_DEFAULTS[unitSystem],
    includesFurniture: !isPrint,
    includesTerrain: !isPrint,
    planStyle: 'color',
  };
}

export function getFileTypeName(format: ExportFormat): string {
  return format === 'brochure' ? 'PDF' : format.toUpperCase();
}
