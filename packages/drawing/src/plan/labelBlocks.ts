import { findMinimum, getUnitVector, offsetPoint, type Point, sumBy } from '@atrio/engine';

import { measureText } from '../primitives/measureText';
import { BACKING_HEIGHT, BACKING_PADDING, type TextPrimitive } from '../primitives/primitive';

type LabelLine = Pick<TextPrimitive, 'text' | 'emphasis' | 'size'>;

/** One form of a room's label. `width` and `height` are along the plan's axes. */
export interface LabelBlock {
  lines: LabelLine[];
  rotation: number;
  width: number;
  height: number;
}

// Sizes are multiples of `textSize`.
const NAME_SIZE = 0.95;
const AREA_SIZE = 0.88;
/** The smallest legible size. */
const COMPACT_SIZE = 0.8;

const MAX_NAME_LINE_COUNT = 3;

function createBlock(lines: LabelLine[]): LabelBlock {
  return {
    lines,
    rotation: 0,
    width: Math.max(...lines.map((line) => measureText(line.text, line.size) + BACKING_PADDING * line.size)),
    height: BACKING_HEIGHT * sumBy(lines, (line) => line.size),
  };
}

/** Splits `words` into `lineCount` lines of similar length. */
function wrapWords(words: string[], lineCount: number): string[] {
  if (lineCount === 1) return [words.join(' ')];
  const meanLength = words.join(' ').length / lineCount;
  const wordCounts = words.slice(lineCount - 1).map((_, index) => index + 1);
  const getFirstLine = (count: number): string => words.slice(0, count).join(' ');
  const wordCount =
    findMinimum(wordCounts, (count) => Math.abs(getFirstLine(count).length - meanLength)) ?? 1;
  return [getFirstLine(wordCount), ...wrapWords(words.slice(wordCount), lineCount - 1)];
}

export function createFullBlock(name: string, areaText: string, textSize: number): LabelBlock {
  return createBlock([
    { text: name, emphasis: 'strong', size: NAME_SIZE * textSize },
    { text: areaText, emphasis: 'muted', size: AREA_SIZE * textSize },
  ]);
}

/** Returns a small form of the label for each number of lines that `name` wraps to. An empty text is omitted. */
export function createCompactBlocks(name: string, areaText: string, textSize: number): LabelBlock[] {
  const size = COMPACT_SIZE * textSize;
  const words = name.split(' ');
  return words.slice(0, MAX_NAME_LINE_COUNT).map((_, index) =>
    createBlock(
      wrapWords(words, index + 1)
        .map((text): LabelLine => ({ text, emphasis: 'strong', size }))
        .concat({ text: areaText, emphasis: 'muted', size })
        .filter(({ text }) => text !== ''),
    ),
  );
}

/** Returns `block` turned to read from the right. */
export function rotateBlock({ lines, width, height }: LabelBlock): LabelBlock {
  return { lines, rotation: 90, width: height, height: width };
}

export function drawBlock(
  { lines, rotation }: LabelBlock,
  center: Point,
  style: Pick<TextPrimitive, 'layer' | 'elementId' | 'backing'>,
): TextPrimitive[] {
  const up = getUnitVector(rotation + 90);
  let top = (BACKING_HEIGHT * sumBy(lines, (line) => line.size)) / 2;
  return lines.map(({ text, emphasis, size }) => {
    const position = offsetPoint(center, up, top - (BACKING_HEIGHT * size) / 2);
    top -= BACKING_HEIGHT * size;
    return { type: 'text', text, emphasis, size, position, rotation, alignment: 'center', ...style };
  });
}
