import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProjectSummaries } from '@/components/projects/useProjectSummaries';
import { TemplateActions } from '@/components/templates/TemplateActions';
import { TemplateCopies } from '@/components/templates/TemplateCopies';
import { TemplateOverview } from '@/components/templates/TemplateOverview';
import { TemplatePlans } from '@/components/templates/TemplatePlans';
import { Button, ErrorState, LoadingView, NoticeBanner, Screen, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAsyncValue, useLanguage } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateHome } from '@/lib/navigation';
import { findTemplate, getTemplateProjectId } from '@/lib/templates/templateProjects';
import { useTemplateLoader } from '@/lib/templates/useTemplateLoader';

/** The preview of the template in the route's `id` parameter. */
export function TemplateScreen(): ReactNode {
  const { t } = useTranslation(['templates', 'projects', 'common']);
  const { isLandscape } = useWindowLayout();
  const language = useLanguage();
  const { id: templateId } = useLocalSearchParams<{ id: string }>();
  const template = findTemplate(templateId);
  const projectId = getTemplateProjectId(templateId);
  const loadTemplate = useTemplateLoader();
  const project = useAsyncValue(useCallback(() => loadTemplate(projectId), [loadTemplate, projectId]));
  const summaries = useProjectSummaries();
  const copies =
    summaries.status === 'loaded'
      ? summaries.value.filter(({ sourceTemplateId }) => sourceTemplateId === templateId)
      : [];

  if (!template) {
    return (
      <Screen title={t('projects:tabs.templates')} isScrollable={false}>
        <ErrorState title={t('notFound.title')} message={t('notFound.message')}>
          <Button label={t('projects:backToProjects')} onPress={navigateHome} />
        </ErrorState>
      </Screen>
    );
  }

  const overview = <TemplateOverview template={template} />;
  const actions = (
    <TemplateActions projectId={projectId} copyId={copies.at(0)?.id} isInHeader={isLandscape} />
  );
  return (
    <Screen
      title={template.summary.name[language]}
      headerActions={isLandscape && actions}
      aside={isLandscape && overview}
      footer={!isLandscape && actions}
    >
      {!isLandscape && overview}
      {copies.length > 0 && <TemplateCopies copies={copies} />}
      <SectionHeading title={t('plans')} />
      {project.status === 'loading' && <LoadingView />}
      {project.status === 'failed' && (
        <NoticeBanner
          tone="danger"
          message={t('planError')}
          action={{ label: t('common:actions.retry'), onPress: project.reload }}
          style={styles.error}
        />
      )}
      {project.status === 'loaded' && (
        <TemplatePlans key={project.value.id} project={project.value} areaKind={template.summary.areaKind} />
      )}
      <NoticeBanner message={t('readOnlyNotice')} style={styles.notice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.xs },
  notice: { marginTop: spacing.lg },
});
