import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { spacing } from '@/constants/theme';

import type { ChoiceOption, ChoiceProps } from './choiceOption';
import { ChoiceScroller } from './ChoiceScroller';
import { PictureTile } from './PictureTile';

export interface PictureOption<Value extends string | number> extends ChoiceOption<Value> {
  picture: ReactNode;
}

interface PictureChoiceProps<Value extends string | number> extends ChoiceProps<Value, PictureOption<Value>> {
  /** Lays out the tiles as a grid. Without it they form one scrolling row of `tileWidth` tiles. */
  columnCount?: number;
  tileWidth?: number;
  aspectRatio?: number;
}

export function PictureChoice<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  columnCount,
  tileWidth = 80,
  aspectRatio,
}: PictureChoiceProps<Value>): ReactNode {
  const width: DimensionValue = columnCount ? `${100 / columnCount}%` : tileWidth;

  function renderTile(option: PictureOption<Value>): ReactNode {
    return (
      <PictureTile
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        aspectRatio={aspectRatio}
        canLabelWrap={columnCount !== undefined && option.label.includes(' ')}
        style={{ width }}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: 2, paddingHorizontal: spacing.md },
});
