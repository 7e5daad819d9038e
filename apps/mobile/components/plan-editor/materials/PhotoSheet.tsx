import type { MaterialPhoto } from '@atrio/catalog';
import { type CustomMaterialInput, MAX_NAME_LENGTH } from '@atrio/engine';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FieldRow, LengthField, SwitchRow, TextField } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { LENGTH_RANGES } from '@/lib/lengthRanges';
import { resizePhoto } from '@/lib/photos/photoSize';
import { createThemedStyles } from '@/lib/theme';

import { CustomMaterialSheet, type CustomMaterialSheetProps } from './CustomMaterialSheet';
import { StoredPhoto } from './MaterialSwatch';

const PREVIEW_SIZE = { width: 240, height: 136 };
const DIMENSIONS = ['width', 'height'] as const;

interface PhotoSheetProps extends CustomMaterialSheetProps {
  initialInput: CustomMaterialInput;
  initialPhoto: MaterialPhoto;
}

export function PhotoSheet({ initialInput, initialPhoto, ...sheetProps }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation(['finishes', 'editor']);
  const styles = useStyles();
  const [name, setName] = useState(initialInput.name);
  const [photo, setPhoto] = useState(initialPhoto);
  const [keepsProportions, setKeepsProportions] = useState(true);
  // The submit button commits a typed size and reads it before the next render.
  const latestPhoto = useRef(initialPhoto);
  const previewScale = Math.min(PREVIEW_SIZE.width / photo.width, PREVIEW_SIZE.height / photo.height);

  function changeSize(dimension: 'width' | 'height', length: number): void {
    latestPhoto.current = resizePhoto(photo, dimension, length, keepsProportions);
    setPhoto(latestPhoto.current);
  }

  function readInput(): CustomMaterialInput {
    return { ...initialInput, name: name.trim() || initialInput.name, photo: latestPhoto.current };
  }

  return (
    <CustomMaterialSheet kind="photo" readInput={readInput} {...sheetProps}>
      <View style={styles.preview}>
        <View
          style={{
            width: photo.width * previewScale,
            height: photo.height * previewScale,
            backgroundColor: initialInput.color,
          }}
        >
          <StoredPhoto imageId={photo.imageId} resizeMode="stretch" />
        </View>
      </View>
      <FieldRow>
        <TextField
          label={t('editor:fields.name')}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          onChangeText={setName}
        />
      </FieldRow>
      <FieldRow>
        {DIMENSIONS.map((dimension) => (
          <LengthField
            key={dimension}
            label={t(`editor:fields.${dimension}`)}
            imperialUnit="inches"
            value={photo[dimension]}
            range={LENGTH_RANGES.photoSize}
            onCommit={(length) => changeSize(dimension, length)}
          />
        ))}
      </FieldRow>
      <AppText variant="caption" color="textSecondary">
        {t('photo.sizeDescription')}
      </AppText>
      <SwitchRow
        title={t('photo.keepProportions')}
        hasDivider={false}
        value={keepsProportions}
        onChange={setKeepsProportions}
      />
    </CustomMaterialSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    height: PREVIEW_SIZE.height + 2 * spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
