import type { ReactNode } from 'react';
import { Image, Keyboard, StyleSheet } from 'react-native';

import type { BundledTemplate } from '@/assets/templates';
import { PictureCard } from '@/components/ui';
import { useLanguage } from '@/lib/hooks';
import { navigateToTemplate } from '@/lib/navigation';

import { useTemplateFacts } from './useTemplateFacts';

export const COVER_ASPECT_RATIO = 3 / 2;

export function TemplateCard({ template }: { template: BundledTemplate }): ReactNode {
  const { summary } = template;
  const language = useLanguage();
  const facts = useTemplateFacts(summary);

  function openPreview(): void {
    Keyboard.dismiss();
    navigateToTemplate(summary.id);
  }

  return (
    <PictureCard
      title={summary.name[language]}
      subtitle={facts.map(({ text }) => text).join(' · ')}
      aspectRatio={COVER_ASPECT_RATIO}
      onPress={openPreview}
    >
      <Image source={template.loadCover()} resizeMethod="resize" style={styles.cover} />
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: '100%', height: '100%' },
});
