import type { Task, RegionalFormat } from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import type { DrawingInput, ViewLabels } from '../views/view';
import type { PageSize, PaperName } from './paper';
import type { Scale } from './scales';

export interface SheetLabels extends ViewLabels {
  projectTitle: string;
  titleBlock: Record<'project' | 'drawing' | 'scale' | 'date' | 'sheet' | 'north' | 'noScale', string>;
  roomSchedule: Record<
    'title' | 'room' | 'floorFinish' | 'wallFinish' | 'perimeter' | 'area' | 'headroom' | 'total' | 'outdoor',
    string
  >;
  openingSchedule: Record<'title' | 'tag' | 'type' | 'width' | 'height' | 'sill' | 'count', string>;
  budget: Record<'title' | 'item' | 'quantity' | 'unitPrice' | 'amount' | 'total', string>;
}

export interface SheetInput extends DrawingInput {
  labels: SheetLabels;
  paperName: PaperName;
  dateText: string;
  /** The number format of the budget. */
  regionalFormat?: RegionalFormat;
}

/** What lies inside a sheet's frame. */
export interface SheetContent {
  title: string;
  /** Null for tables. */
  scale: Scale | null;
  hasNorthArrow: boolean;
  /** Returns primitives in millimeters of paper, with y up. */
  draw(): Task<Primitive[]>;
}

/** A page of the set. It is drawn on demand, with its frame and title block. */
export interface Sheet extends Omit<SheetContent, 'hasNorthArrow'> {
  /** The same for a whole set, because a phone prints one page size in a file. */
  page: PageSize;
}

export function joinTitles(titles: string[]): string {
  return titles.join(' · ');
}
