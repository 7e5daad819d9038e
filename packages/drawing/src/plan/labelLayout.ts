import { type Bounds, expandBounds, groupItems, internArray, memoizeByReference } from '@atrio/engine';
import RBush from 'rbush';

import { getTextBounds } from '../primitives/measureText';
import type { Primitive, TextPrimitive } from '../primitives/primitive';
import { getPrimitiveBounds } from '../primitives/primitiveBounds';

/** Clearance around a label, as a multiple of its font size. */
const LABEL_MARGIN = 0.15;

const getSymbolBounds = memoizeByReference(getPrimitiveBounds);

function getElementBounds(symbols: Primitive[]): Bounds[] {
  const groups = [...groupItems(symbols, (symbol) => symbol.elementId).values()];
  return groups.flatMap((group) => getSymbolBounds(internArray(group)) ?? []);
}

/** Tracks the space that labels occupy, so that no two of them collide. */
export class LabelLayout {
  private readonly labelIndex = new RBush<Bounds>();
  private readonly symbolIndex = new RBush<Bounds>();

  /** `symbolGroups` contains the symbols that labels avoid where they can. */
  constructor(symbolGroups: Primitive[][] = []) {
    this.symbolIndex.load(symbolGroups.flatMap((symbols) => getElementBounds(symbols)));
  }

  overlapsLabel(bounds: Bounds): boolean {
    return this.labelIndex.collides(bounds);
  }

  searchSymbols(bounds: Bounds): Bounds[] {
    return this.symbolIndex.search(bounds);
  }

  reserveBounds(bounds: Bounds): void {
    this.labelIndex.insert(bounds);
  }

  /** Reserves the space of `text` and returns true, unless another label occupies it. */
  reserveText(text: TextPrimitive): boolean {
    const bounds = getTextBounds(text);
    if (this.overlapsLabel(bounds)) return false;
    this.reserveBounds(expandBounds(bounds, LABEL_MARGIN * text.size));
    return true;
  }
}
