import { type ChangeMark, getChangeMarks, type Project } from '@atrio/engine';

import { drawHatching } from '../../primitives/hatching';
import type { PolygonPrimitive, Primitive } from '../../primitives/primitive';
import type { SymbolOptions } from '../planOptions';

interface MarkStyle extends Pick<PolygonPrimitive, 'lineWeight' | 'fill'> {
  /** A multiple of the text size. */
  hatchSpacing?: number;
}

const NEW_STYLES: Record<ChangeMark['subject'], MarkStyle> = {
  wall: { lineWeight: 'medium', fill: 'background', hatchSpacing: 0.25 },
  element: { lineWeight: 'medium', hatchSpacing: 0.5 },
  flooring: { hatchSpacing: 1.1 },
  wallFinish: { fill: 'layer' },
};
/** In meters. It bounds the number of lines at a close zoom. */
const MIN_HATCH_SPACING = 0.04;

export function drawMark({ isNew, subject, regions }: ChangeMark, textSize: number): Primitive[] {
  const shapes = regions.map(({ polygon, holes }) => ({ type: 'polygon', points: polygon, holes }) as const);
  if (!isNew)
    return shapes.map((shape) => ({ ...shape, layer: 'demolition', lineWeight: 'medium', isDashed: true }));

  const { hatchSpacing, ...style } = NEW_STYLES[subject];
  const hatching = hatchSpacing
    ? drawHatching(regions, { angle: 45, spacing: Math.max(hatchSpacing * textSize, MIN_HATCH_SPACING) })
    : [];
  return [...shapes.map((shape) => ({ ...shape, ...style })), ...hatching].map((primitive) => ({
    ...primitive,
    layer: 'additions',
  }));
}

/** Draws what a renovation removes dashed, and what it adds hatched. `coverings` lie beneath the furniture. */
export function drawChanges(
  project: Project,
  floorId: string,
  { textSize }: SymbolOptions,
): { coverings: Primitive[]; openings: Primitive[] } {
  const marks = getChangeMarks(project).filter((mark) => mark.floorId === floorId);
  const drawMarks = (isFlooring: boolean): Primitive[] =>
    marks
      .filter(({ subject }) => (subject === 'flooring') === isFlooring)
      .flatMap((mark) => drawMark(mark, textSize));
  return { coverings: drawMarks(true), openings: drawMarks(false) };
}
