import type { Point } from '@atrio/engine';

/** A group code and its value. */
export type Tag = [code: number, value: string | number];

/** The group codes whose meaning is the same in every record. */
export const CODES = {
  type: 0,
  text: 1,
  name: 2,
  handle: 5,
  lineType: 6,
  layer: 8,
  variable: 9,
  point: 10,
  secondPoint: 11,
  colorIndex: 62,
  flags: 70,
  subclass: 100,
  owner: 330,
  lineWeight: 370,
  trueColor: 420,
};

/** The code of a point's y is that of its x plus this value. */
const Y_CODE_OFFSET = 10;
/** Rounds to six decimals, at which a number converts to text without an exponent. */
const ROUNDING_FACTOR = 1e6;

export function createPointTags(point: Point, xCode: number = CODES.point): Tag[] {
  return [
    [xCode, point[0]],
    [xCode + Y_CODE_OFFSET, point[1]],
  ];
}

export function formatTags(tags: Tag[]): string {
  return tags
    .map(({ 0: code, 1: value }) => {
      return `${code}\n${typeof value === 'number' ? Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR : value}\n`;
    })
    .join('');
}

/** Issues the hexadecimal handles that identify the records of one file. */
export class HandleSequence {
  private count = 0;

  createHandle(): string {
    this.count += 1;
    return this.count.toString(16).toUpperCase();
  }
}
