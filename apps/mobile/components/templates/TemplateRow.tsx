import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { BundledTemplate } from '@/assets/templates';
import { ListRow } from '@/components/ui';
import { colors, radius } from '@/constants/theme';

import { useTemplateLink } from './useTemplateLink';

export function TemplateRow({ template }: { template: BundledTemplate }): ReactNode {
  const link = useTemplateLink(template.summary);
  return (
    <ListRow
      {...link}
      leading={<Image source={template.loadCover()} resizeMethod="resize" style={styles.cover} />}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 84, height: 56, borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
});
