import { type CustomMaterialInput, MAX_NAME_LENGTH } from '@atrio/engine';
import { colord, type HslColor } from 'colord';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow, TextField } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { parseHexColor } from '@/lib/catalog/hexColor';
import { createThemedStyles } from '@/lib/theme';

import { ColorSliders } from './ColorSliders';
import { CustomMaterialSheet, type CustomMaterialSheetProps } from './CustomMaterialSheet';

const PREVIEW_HEIGHT = 72;

interface ColorSheetProps extends CustomMaterialSheetProps {
  initialInput: CustomMaterialInput;
}

export function ColorSheet({ initialInput, ...sheetProps }: ColorSheetProps): ReactNode {
  const { t } = useTranslation(['finishes', 'editor']);
  const styles = useStyles();
  const [name, setName] = useState(initialInput.name);
  // The sliders have their own state, because a gray's hex code holds no hue and whole steps cannot reach every code.
  const [sliderColor, setSliderColor] = useState<HslColor>(() => colord(initialInput.color).toHsl());
  const [hexText, setHexText] = useState(initialInput.color);
  const [isHexRejected, setIsHexRejected] = useState(false);
  const color = parseHexColor(hexText);

  function changeSliders(nextColor: HslColor): void {
    setSliderColor(nextColor);
    setHexText(colord(nextColor).toHex().toUpperCase());
    setIsHexRejected(false);
  }

  function changeHexText(text: string): void {
    const typedColor = parseHexColor(text);
    if (typedColor) setSliderColor(colord(typedColor).toHsl());
    setHexText(text);
    setIsHexRejected(false);
  }

  function readInput(): CustomMaterialInput | null {
    setIsHexRejected(color === null);
    return color === null ? null : { name: name.trim() || color, color };
  }

  return (
    <CustomMaterialSheet kind="color" readInput={readInput} {...sheetProps}>
      <View style={[styles.preview, { backgroundColor: color ?? colord(sliderColor).toHex() }]} />
      <FieldRow>
        <TextField
          label={t('editor:fields.name')}
          value={name}
          placeholder={t('custom.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setName}
        />
        <TextField
          label={t('color.hex')}
          value={hexText}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          errorMessage={isHexRejected ? t('color.invalidHex') : null}
          onChangeText={changeHexText}
        />
      </FieldRow>
      <View style={styles.sliders}>
        <ColorSliders color={sliderColor} onChange={changeSliders} />
      </View>
    </CustomMaterialSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sliders: { marginTop: spacing.md },
}));
