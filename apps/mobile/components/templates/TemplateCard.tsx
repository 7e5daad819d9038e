import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { BundledTemplate } from '@/assets/templates';
import { PictureCard } from '@/components/ui';

import { useTemplateLink } from './useTemplateLink';

export const COVER_ASPECT_RATIO = 3 / 2;

export function TemplateCard({ template }: { template: BundledTemplate }): ReactNode {
  const link = useTemplateLink(template.summary);
  return (
    <PictureCard {...link} aspectRatio={COVER_ASPECT_RATIO}>
      <Image source={template.loadCover()} resizeMethod="resize" style={styles.cover} />
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: '100%', height: '100%' },
});
