import type { TemplateSummary } from '@atrio/catalog';
import { Keyboard } from 'react-native';

import { useLanguage } from '@/lib/hooks';
import { navigateToTemplate } from '@/lib/navigation';

import { useTemplateFacts } from './useTemplateFacts';

interface TemplateLink {
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Returns the props of a card or row that opens the preview of a template. */
export function useTemplateLink(summary: TemplateSummary): TemplateLink {
  const language = useLanguage();
  const facts = useTemplateFacts(summary);
  return {
    title: summary.name[language],
    subtitle: facts.map(({ text }) => text).join(' · '),
    onPress() {
      Keyboard.dismiss();
      navigateToTemplate(summary.id);
    },
  };
}
