import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={sizes.smallIcon} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('actions.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      boxStyle={styles.box}
      style={styles.input}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { paddingLeft: spacing.md, backgroundColor: colors.background },
  input: { paddingHorizontal: spacing.sm },
}));
