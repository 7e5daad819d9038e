import { getOmittedDetails, getProjectBounds } from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportFooter } from '@/components/export/ExportFooter';
import { FormatList } from '@/components/export/FormatList';
import { SheetPreview } from '@/components/export/SheetPreview';
import { useSheets } from '@/components/export/useSheets';
import { ProjectScaleNotice } from '@/components/plan-editor/trace/ProjectScaleNotice';
import { Button, EmptyState, NoticeBanner, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { createExportLoaders } from '@/lib/export/exportLoaders';
import { type ExportOptions, getDefaultExportOptions } from '@/lib/export/exportOptions';
import { useLanguage, useProject, useServices } from '@/lib/hooks';
import { useRegionalFormat } from '@/lib/hooks/useRegionalFormat';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateBack } from '@/lib/navigation';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  const project = useProject();
  const { isLandscape } = useWindowLayout();
  const language = useLanguage();
  const regionalFormat = useRegionalFormat();
  const services = useServices();
  const source = useMemo(
    () => ({ project, language, regionalFormat, loaders: createExportLoaders(services) }),
    [project, language, regionalFormat, services],
  );
  const isEmpty = useMemo(() => getProjectBounds(project) === null, [project]);

  const [changes, setChanges] = useState<Partial<ExportOptions>>({});
  const format = isEmpty ? 'json' : (changes.format ?? 'pdf');
  const options = { ...getDefaultExportOptions(format, project.unit), ...changes, format };
  const sheetSet = useSheets(source, { ...getDefaultExportOptions('pdf', project.unit), ...changes });
  const [sheetIndex, setSheetIndex] = useState(0);
  const preview = (
    <SheetPreview sheetSet={sheetSet} sheetIndex={sheetIndex} onSheetIndexChange={setSheetIndex} />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={!isEmpty}
      aside={isLandscape && !isEmpty && preview}
      isAsideWide
      footer={<ExportFooter source={source} options={options} />}
    >
      {isEmpty ? (
        <EmptyState icon={{ material: 'pencil-ruler' }} title={t('empty.title')} message={t('empty.message')}>
          <Button variant="secondary" label={t('empty.action')} onPress={navigateBack} />
        </EmptyState>
      ) : (
        <>
          <ProjectScaleNotice style={styles.notice} />
          {!isLandscape && preview}
          {getOmittedDetails(project).length > 0 && (
            <NoticeBanner message={t('simplified')} style={styles.notice} />
          )}
          <FormatList
            options={options}
            scaleLabel={sheetSet.status === 'loaded' ? sheetSet.value.sheets[0]?.scale?.label : undefined}
            onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
