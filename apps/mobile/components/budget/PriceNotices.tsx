import { getExchangeRate } from '@atrio/engine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectScaleNotice } from '@/components/plan-editor/trace/ProjectScaleNotice';
import { AppText, NoticeBanner } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useProject, useProjectStore } from '@/lib/hooks';

import { ExchangeRateDialog } from './ExchangeRateDialog';
import { useExchangeRateText } from './useExchangeRateText';

/** Explains the source of the prices, a missing rate, an estimated scale, and what an edit does to a template. */
export function PriceNotices(): ReactNode {
  const { t } = useTranslation(['budget', 'templates']);
  const project = useProject();
  const isTemplate = useProjectStore((state) => state.isTemplate);
  const rateText = useExchangeRateText();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.notices}>
      {isTemplate && <NoticeBanner message={t('templates:readOnlyNotice')} />}
      <ProjectScaleNotice />
      {getExchangeRate(project) === null ? (
        <NoticeBanner
          tone="warning"
          message={t('currency.missingRate', { currency: project.currency })}
          action={{ label: t('currency.setRate'), onPress: () => setIsDialogOpen(true) }}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {rateText ? t('convertedEstimateNote', { rate: rateText }) : t('estimateNote')}
        </AppText>
      )}
      {isDialogOpen && (
        <ExchangeRateDialog currency={project.currency} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingTop: spacing.md },
});
