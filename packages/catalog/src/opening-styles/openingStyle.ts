import type { LocalizedText } from '../localizedText';

export type OpeningKind = 'door' | 'window';

/** The shape of the hole in the wall. */
export type OpeningShape = 'rectangle' | 'roundArch' | 'pointedArch' | 'ellipse';

interface OpeningStyleBase {
  id: string;
  name: LocalizedText;
  /** The label in a picker that lists only doors or only windows. */
  shortName: LocalizedText;
  /** Size of a new opening, in meters. */
  defaultSize: { width: number; height: number; sill: number };
  /** Estimated price in USD for one opening. */
  unitPrice: number;
  shape: OpeningShape;
  /** Id of the frame's `Appearance`. */
  frameMaterialId: string;
}

export type DoorOperation = 'none' | 'hinged' | 'doubleHinged' | 'pocket' | 'bypass' | 'overhead';
export type DoorLeafDesign =
  'flush' | 'paneled' | 'glazed' | 'gridded' | 'entrance' | 'sectional' | 'planked';

export interface DoorStyle extends OpeningStyleBase {
  kind: 'door';
  operation: DoorOperation;
  /** `null` if and only if `operation` is `none`. */
  leaf: { design: DoorLeafDesign; materialId: string } | null;
}

type WindowOperation = 'fixed' | 'casement' | 'sliding' | 'sash' | 'awning';
type WindowGlazing = 'clear' | 'gridded' | 'stained';

export interface WindowStyle extends OpeningStyleBase {
  kind: 'window';
  operation: WindowOperation;
  glazing: WindowGlazing;
  /** Mullions divide the window into the fewest equal bays that are at most this wide, in meters. */
  maxBayWidth: number;
  hasSillBoard: boolean;
  hasShutters: boolean;
}

export type OpeningStyle = DoorStyle | WindowStyle;
