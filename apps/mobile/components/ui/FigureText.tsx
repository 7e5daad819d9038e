import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { textStyles, type TextVariant } from '@/constants/typography';
import { useMeasureText } from '@/lib/hooks/useMeasureText';

import { AppText, type AppTextProps } from './AppText';

interface FigureTextProps extends Omit<AppTextProps, 'style'> {
  variant: TextVariant;
  children: string;
}

/** A figure on a line of its own. It shrinks to the width of its parent, because a part of it reads as another value. */
export function FigureText(props: FigureTextProps): ReactNode {
  const textWidth = useMeasureText(props.variant)([props.children]);
  const [availableWidth, setAvailableWidth] = useState(0);
  const scale = availableWidth > 0 ? Math.min(1, availableWidth / textWidth) : 1;
  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <AppText {...props} style={{ fontSize: Math.floor(textStyles[props.variant].fontSize * scale) }} />
    </View>
  );
}
