import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyLibrary } from '@/components/projects/EmptyLibrary';
import { LibraryError } from '@/components/projects/LibraryError';
import { LibraryOverlay, type LibraryOverlayState } from '@/components/projects/LibraryOverlay';
import { LibraryTaskDialog } from '@/components/projects/LibraryTaskDialog';
import { PictureProjectButton } from '@/components/projects/PictureProjectButton';
import { SearchableProjectList } from '@/components/projects/SearchableProjectList';
import { useLibraryCleanup } from '@/components/projects/useLibraryCleanup';
import { useLibraryTask } from '@/components/projects/useLibraryTask';
import { useProjectSummaries } from '@/components/projects/useProjectSummaries';
import { useReceivedFiles } from '@/components/projects/useReceivedFiles';
import { TemplateGallery } from '@/components/templates/TemplateGallery';
import { Button, ButtonRow, IconButton, LoadingView, Screen, Tabs } from '@/components/ui';
import { useBackHandler } from '@/lib/hooks';
import { useIsKeyboardVisible } from '@/lib/hooks/useKeyboardHeight';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateToSettings } from '@/lib/navigation';

const APP_NAME = 'Atrio';
const TABS = ['projects', 'templates'] as const;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['projects', 'settings']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('projects');
  const [overlay, setOverlay] = useState<LibraryOverlayState | null>(null);
  const summaries = useProjectSummaries();
  const task = useLibraryTask(showCurrentProjects);
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasProjects = summaries.status === 'loaded' && summaries.value.length > 0;
  const isNarrow = useWindowLayout().windowClass === 'narrow';
  const hasStartButtons = tab === 'projects' && hasProjects;
  const pictureButton = <PictureProjectButton hasShortLabel isCompact={!isNarrow} />;
  const newProjectButton = (
    <Button icon="add" isCompact={!isNarrow} label={t('newProject')} onPress={openNewProjectDialog} />
  );
  useReceivedFiles(task, (result) => setOverlay({ kind: 'importSummary', result }));
  useBackHandler(showCurrentProjects, tab === 'templates');
  useLibraryCleanup();

  function showCurrentProjects(): void {
    setTab('projects');
    summaries.reload();
  }

  function openNewProjectDialog(): void {
    setOverlay({ kind: 'newProject' });
  }

  function renderProjects(): ReactNode {
    if (summaries.status === 'loading') return <LoadingView />;
    if (summaries.status === 'failed')
      return <LibraryError error={summaries.error} onRetry={summaries.reload} />;
    if (!hasProjects) {
      return (
        <EmptyLibrary onNewProject={openNewProjectDialog} onBrowseTemplates={() => setTab('templates')} />
      );
    }
    return (
      <SearchableProjectList
        summaries={summaries.value}
        onOpenMenu={(summary) => setOverlay({ kind: 'projectMenu', summary })}
      />
    );
  }

  return (
    <Screen
      isRoot
      isFullWidth
      isScrollable={false}
      title={APP_NAME}
      headerActions={
        <>
          {hasStartButtons && !isNarrow && (
            <>
              {pictureButton}
              {newProjectButton}
            </>
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('libraryMenu')}
            onPress={() => setOverlay({ kind: 'libraryMenu' })}
          />
          <IconButton icon="settings-outline" label={t('settings:title')} onPress={navigateToSettings} />
        </>
      }
      subheader={
        <Tabs
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        hasStartButtons &&
        isNarrow &&
        !isKeyboardVisible && (
          <ButtonRow>
            {pictureButton}
            {newProjectButton}
          </ButtonRow>
        )
      }
    >
      {tab === 'projects' ? renderProjects() : <TemplateGallery />}
      {overlay && (
        <LibraryOverlay
          overlay={overlay}
          hasProjects={hasProjects}
          runTask={task.runTask}
          onOverlayChange={setOverlay}
          onLibraryChange={summaries.reload}
        />
      )}
      <LibraryTaskDialog task={task} />
    </Screen>
  );
}
