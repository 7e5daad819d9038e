import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import type { VerticalDirection } from '@/lib/editor-tools/structures/stairTool';

interface DirectionChoiceProps {
  direction: VerticalDirection;
  onChange: (direction: VerticalDirection) => void;
  style?: StyleProp<ViewStyle>;
}

const DIRECTIONS: VerticalDirection[] = ['up', 'down'];

export function DirectionChoice({ direction, onChange, style }: DirectionChoiceProps): ReactElement {
  const { t } = useTranslation('structures');
  const options = DIRECTIONS.map((value) => ({ value, label: t(`direction.${value}`) }));
  return (
    <SegmentedControl
      options={options}
      value={direction}
      onChange={onChange}
      accessibilityLabel={t('direction.label')}
      style={style}
    />
  );
}
