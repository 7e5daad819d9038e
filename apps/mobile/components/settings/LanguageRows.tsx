import { LANGUAGES, type Language, type LocalizedText } from '@atrio/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from '@/components/ui';

/** Each language is named in itself, so that its speakers find it. */
const LANGUAGE_NAMES: LocalizedText = { en: 'English', es: 'Español' };

interface LanguageRowsProps {
  /** Null follows the device language. */
  value: Language | null;
  onChange: (language: Language | null) => void;
}

export function LanguageRows({ value, onChange }: LanguageRowsProps): ReactNode {
  const { t } = useTranslation('settings');
  return [null, ...LANGUAGES].map((language) => {
    const title = language ? LANGUAGE_NAMES[language] : t('language.device');
    return (
      <RadioRow
        key={language ?? 'device'}
        title={title}
        isSelected={language === value}
        onPress={() => onChange(language)}
      />
    );
  });
}
