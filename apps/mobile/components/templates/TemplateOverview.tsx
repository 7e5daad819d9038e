import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { BundledTemplate } from '@/assets/templates';
import { AppText, Button, Icon } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateToProject } from '@/lib/navigation';
import { getTemplateProjectId } from '@/lib/templates/templateProjects';
import { createThemedStyles } from '@/lib/theme';

import { COVER_ASPECT_RATIO } from './TemplateCard';
import { useTemplateFacts } from './useTemplateFacts';

/** The cover, key figures and description. On an upright phone, the cover extends over its parent's screen padding. */
export function TemplateOverview({ template }: { template: BundledTemplate }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('templates');
  const { summary } = template;
  const language = useLanguage();
  const isNarrow = useWindowLayout().windowClass === 'narrow';
  const facts = useTemplateFacts(summary);

  return (
    <>
      <View style={[styles.cover, isNarrow ? styles.fullWidthCover : styles.cardCover]}>
        <Image source={template.loadCover()} style={styles.image} />
        <Button
          variant="secondary"
          isCompact
          icon="cube-outline"
          label={t('viewIn3d')}
          style={styles.viewerButton}
          onPress={() => navigateToProject(getTemplateProjectId(summary.id), 'viewer')}
        />
      </View>
      <View style={styles.facts}>
        {facts.map(({ icon, text }) => (
          <View key={text} style={styles.fact}>
            <Icon name={icon} size={sizes.smallIcon} color="textSecondary" />
            <AppText variant="bodyStrong">{text}</AppText>
          </View>
        ))}
      </View>
      <AppText color="textSecondary">{summary.description[language]}</AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  cover: { backgroundColor: colors.surfaceMuted },
  fullWidthCover: { marginHorizontal: -spacing.lg },
  cardCover: { marginTop: spacing.lg, overflow: 'hidden', borderRadius: radius.card },
  image: { width: '100%', height: 'auto', aspectRatio: COVER_ASPECT_RATIO },
  viewerButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md, ...shadows.floating },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
