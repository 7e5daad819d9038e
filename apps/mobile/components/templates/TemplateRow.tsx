import type { ReactNode } from 'react';
import { Image } from 'react-native';

import type { BundledTemplate } from '@/assets/templates';
import { ListRow } from '@/components/ui';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { useTemplateLink } from './useTemplateLink';

export function TemplateRow({ template }: { template: BundledTemplate }): ReactNode {
  const styles = useStyles();
  const link = useTemplateLink(template.summary);
  return (
    <ListRow
      {...link}
      leading={<Image source={template.loadCover()} resizeMethod="resize" style={styles.cover} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { width: 84, height: 56, borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
}));
