import type { LocalizedText } from '../localizedText';
import type { QuantityUnit } from '../materials/material';

interface RoofOpeningStyleBase {
  id: string;
  name: LocalizedText;
  shortName: LocalizedText;
  /** Size of a new opening, in meters. */
  defaultSize: { width: number; height: number };
  /** A dormer is priced by its width, with its walls, window and roof. */
  unit: Extract<QuantityUnit, 'unit' | 'm'>;
  /** Estimated price in USD for one `unit`. */
  unitPrice: number;
}

export interface RoofWindowStyle extends RoofOpeningStyleBase {
  kind: 'roofWindow';
  paneCount: number;
}

export interface DormerStyle extends RoofOpeningStyleBase {
  kind: 'dormer';
  roofShape: 'gable' | 'hip' | 'shed' | 'arch';
  /** Id of the `WindowStyle` in its front. */
  windowStyleId: string;
  claddingId: string;
}

export type RoofOpeningStyle = RoofWindowStyle | DormerStyle;

/** The first style is the default. */
export const roofOpeningStyles: RoofOpeningStyle[] = [
  {
    id: 'roof-window',
    kind: 'roofWindow',
    name: { en: 'Roof window', es: 'Ventana de tejado' },
    shortName: { en: 'Window', es: 'Ventana' },
    defaultSize: { width: 0.8, height: 1.2 },
    unit: 'unit',
    unitPrice: 950,
    paneCount: 1,
  },
  {
    id: 'roof-dormer-gable',
    kind: 'dormer',
    name: { en: 'Gable dormer', es: 'Buhardilla a dos aguas' },
    shortName: { en: 'Dormer', es: 'Buhardilla' },
    defaultSize: { width: 1.5, height: 1.2 },
    unit: 'm',
    unitPrice: 3500,
    roofShape: 'gable',
    windowStyleId: 'window-cottage',
    claddingId: 'clapboard-white',
  },
  {
    id: 'roof-dormer-shed',
    kind: 'dormer',
    name: { en: 'Shed dormer', es: 'Buhardilla a un agua' },
    shortName: { en: 'Shed', es: 'A un agua' },
    defaultSize: { width: 2.8, height: 1.2 },
    unit: 'm',
    unitPrice: 2800,
    roofShape: 'shed',
    windowStyleId: 'window-casement',
    claddingId: 'clapboard-white',
  },
  {
    id: 'roof-dormer-hip',
    kind: 'dormer',
    name: { en: 'Hipped dormer', es: 'Buhardilla a tres aguas' },
    shortName: { en: 'Hipped', es: 'Tres aguas' },
    defaultSize: { width: 1.6, height: 1.2 },
    unit: 'm',
    unitPrice: 3800,
    roofShape: 'hip',
    windowStyleId: 'window-casement',
    claddingId: 'clapboard-white',
  },
  {
    id: 'roof-dormer-arch',
    kind: 'dormer',
    name: { en: 'Arched dormer', es: 'Buhardilla en arco' },
    shortName: { en: 'Arched', es: 'En arco' },
    defaultSize: { width: 1.2, height: 1 },
    unit: 'm',
    unitPrice: 4900,
    roofShape: 'arch',
    windowStyleId: 'window-arched',
    claddingId: 'zinc',
  },
  {
    id: 'roof-window-double',
    kind: 'roofWindow',
    name: { en: 'Double roof window', es: 'Ventana de tejado doble' },
    shortName: { en: 'Double', es: 'Doble' },
    defaultSize: { width: 1.6, height: 1.2 },
    unit: 'unit',
    unitPrice: 1800,
    paneCount: 2,
  },
];

/** Returns the style that draws a roof opening: the default if `styleId` is unknown. */
export function resolveRoofOpeningStyle(styleId: string): RoofOpeningStyle {
  return roofOpeningStyles.find(({ id }) => id === styleId) ?? roofOpeningStyles[0];
}
