import { colord, type HslColor } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Slider } from '@/components/ui';

const CHANNELS = [
  { key: 'h', textKey: 'hue', max: 360 },
  { key: 's', textKey: 'saturation', max: 100 },
  { key: 'l', textKey: 'lightness', max: 100 },
] as const;
/** One for each primary and secondary color, so that the hue track has no muddy blends. */
const GRADIENT_SEGMENT_COUNT = 6;
/** The hue track stays colorful while the color is white, gray or black. */
const HUE_TRACK_COLOR: HslColor = { h: 0, s: 70, l: 55 };

interface ColorSlidersProps {
  color: HslColor;
  onChange: (color: HslColor) => void;
}

export function ColorSliders({ color, onChange }: ColorSlidersProps): ReactNode {
  const { t } = useTranslation('finishes');
  return CHANNELS.map(({ key, textKey, max }) => {
    const [first, second, ...otherColors] = Array.from({ length: GRADIENT_SEGMENT_COUNT + 1 }, (_, index) =>
      colord({
        ...(key === 'h' ? HUE_TRACK_COLOR : color),
        [key]: (max * index) / GRADIENT_SEGMENT_COUNT,
      }).toHex(),
    );
    return (
      <View key={key}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {t(`color.${textKey}`)}
        </AppText>
        <Slider
          label={t(`color.${textKey}`)}
          value={color[key]}
          min={0}
          max={max}
          step={1}
          onChange={(value) => onChange({ ...color, [key]: value })}
          track={
            <LinearGradient
              colors={[first, second, ...otherColors]}
              start={[0, 0]}
              end={[1, 0]}
              style={StyleSheet.absoluteFill}
            />
          }
        />
      </View>
    );
  });
}
