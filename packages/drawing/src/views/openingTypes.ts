import { groupItems, type Opening, roundToStep, TOLERANCE } from '@atrio/engine';

import type { DrawingInput } from './view';

/** The openings that share a style and a size, and so a tag in the drawings and a row in the schedule. */
interface OpeningType {
  tag: string;
  openings: Opening[];
}

function getTypeKey({ styleId, width, height, sill }: Opening): string {
  return `${[width, height, sill].map((length) => roundToStep(length, TOLERANCE))} ${styleId}`;
}

/** Returns the types of the doors and then of the windows, each numbered from the widest. */
export function getOpeningTypes({ project, labels }: DrawingInput): OpeningType[] {
  return (['door', 'window'] as const).flatMap((kind) => {
    const openings = project.openings
      .filter((opening) => opening.kind === kind)
      .sort((a, b) => b.width - a.width || b.height - a.height);
    return [...groupItems(openings, getTypeKey).values()].map((group, index) => ({
      tag: `${labels.tagPrefixes[kind]}${index + 1}`,
      openings: group,
    }));
  });
}
