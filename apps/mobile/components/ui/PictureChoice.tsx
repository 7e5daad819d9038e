import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useFontScale } from '@/lib/hooks/useFontScale';
import { useMeasureText } from '@/lib/hooks/useMeasureText';

import type { ChoiceOption, ChoiceProps } from './choiceOption';
import { ChoiceScroller } from './ChoiceScroller';
import { PictureTile } from './PictureTile';

/** The distance from the edge of the sheet or screen to the selection ring of the first tile. */
const SIDE_INSET = spacing.md;
const MAX_GRID_TILE_WIDTH = 210;

/** A narrow container provides this to replace the `columnCount` of the choices in it. */
export const PictureColumnCountContext = createContext<number | undefined>(undefined);

export interface PictureOption<Value extends string | number> extends ChoiceOption<Value> {
  picture: ReactNode;
  /** Makes the tile a button, such as one that adds an option. */
  onPress?: () => void;
}

interface PictureChoiceProps<Value extends string | number> extends ChoiceProps<Value, PictureOption<Value>> {
  /** Lays out the tiles as a grid across the sheet or screen. Without it they form one scrolling row of `tileWidth` tiles. */
  columnCount?: number;
  tileWidth?: number;
  aspectRatio?: number;
}

/** Limits `columnCount` to `fittingCount`. Returns 0 for a single row that does not fit, which then scrolls. */
function fitColumnCount(columnCount: number, fittingCount: number, optionCount: number): number {
  if (fittingCount >= columnCount) return columnCount;
  return optionCount === columnCount ? 0 : fittingCount;
}

export function PictureChoice<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  columnCount: preferredColumnCount,
  tileWidth = 80,
  aspectRatio = 1.2,
}: PictureChoiceProps<Value>): ReactNode {
  const maxColumnCount = useContext(PictureColumnCountContext) ?? preferredColumnCount;
  const gridWidth = useContentWidth() - 2 * SIDE_INSET;
  const fontScale = useFontScale();
  const longestWordWidth = useMeasureText('captionStrong')(options.flatMap(({ label }) => label.split(' ')));
  const fittingCount = fontScale > 1 ? Math.floor(gridWidth / (longestWordWidth + spacing.xs)) : Infinity;
  const columnCount = maxColumnCount && fitColumnCount(maxColumnCount, fittingCount, options.length);
  // With large text, the tiles of a row become wider and keep their height.
  const widthScale = columnCount ? 1 : Math.max(1, fontScale);
  const width = Math.floor(
    columnCount ? Math.min(gridWidth / columnCount, MAX_GRID_TILE_WIDTH) : tileWidth * widthScale,
  );

  function renderTile(option: PictureOption<Value>): ReactNode {
    return (
      <PictureTile
        key={option.value}
        label={option.label}
        isSelected={option.onPress ? undefined : option.value === value}
        onPress={option.onPress ?? (() => onChange(option.value))}
        aspectRatio={aspectRatio * widthScale}
        width={width}
      >
        {option.picture}
      </PictureTile>
    );
  }

  return columnCount ? (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {options.map(renderTile)}
    </View>
  ) : (
    <ChoiceScroller
      role="radiogroup"
      aria-label={accessibilityLabel}
      options={options}
      value={value}
      renderOption={renderTile}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: SIDE_INSET - spacing.lg,
  },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: 2, paddingHorizontal: SIDE_INSET },
});
