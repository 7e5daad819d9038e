import { type Bounds, expandBounds } from '@atrio/engine';
import RBush from 'rbush';

import { getTextBounds } from '../primitives/measureText';
import type { TextPrimitive } from '../primitives/primitive';

/** Clearance around a label, as a multiple of its font size. */
const LABEL_MARGIN = 0.15;
/** The index is built for each plan and searched once for each room, so a shallow tree is fastest. */
const SYMBOL_NODE_SIZE = 64;

/** Returns the area that `text` occupies with its clearance. */
export function getLabelBounds(text: TextPrimitive): Bounds {
  return expandBounds(getTextBounds(text), LABEL_MARGIN * text.size);
}

/** Tracks the space that labels occupy, so that no two of them collide. */
export class LabelLayout {
  private readonly labelIndex = new RBush<Bounds>();
  private readonly symbolIndex = new RBush<Bounds>(SYMBOL_NODE_SIZE);
  private readonly coveringIndex = new RBush<Bounds>(SYMBOL_NODE_SIZE);

  /** Labels avoid `symbolBounds` where they can, and then `coveringBounds`, which are those of rugs and paving. */
  constructor(symbolBounds: Bounds[] = [], coveringBounds: Bounds[] = []) {
    this.symbolIndex.load(symbolBounds);
    this.coveringIndex.load(coveringBounds);
  }

  overlapsLabel(bounds: Bounds): boolean {
    return this.labelIndex.collides(bounds);
  }

  searchLabels(bounds: Bounds): Bounds[] {
    return this.labelIndex.search(bounds);
  }

  searchSymbols(bounds: Bounds): Bounds[] {
    return this.symbolIndex.search(bounds);
  }

  searchCoverings(bounds: Bounds): Bounds[] {
    return this.coveringIndex.search(bounds);
  }

  reserveBounds(bounds: Bounds): void {
    this.labelIndex.insert(bounds);
  }

  /** Reserves the space of `text` and returns true, unless another label occupies it. */
  reserveText(text: TextPrimitive): boolean {
    if (this.overlapsLabel(getTextBounds(text))) return false;
    this.reserveBounds(getLabelBounds(text));
    return true;
  }
}
