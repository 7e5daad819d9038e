import { getOmittedDetails, getProjectBounds } from '@atrio/engine';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportFooter } from '@/components/export/ExportFooter';
import { FormatList } from '@/components/export/FormatList';
import { ViewSurface } from '@/components/export/rendering/ViewSurface';
import { SheetPreview } from '@/components/export/SheetPreview';
import { useExportSource } from '@/components/export/useExportSource';
import { getPreviewFormat, usePreviewPages } from '@/components/export/usePreviewPages';
import { ProjectScaleNotice } from '@/components/plan-editor/trace/ProjectScaleNotice';
import { Button, ChipRow, EmptyState, NoticeBanner, Screen, SectionHeading } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { type Audience, AUDIENCE_FORMATS, AUDIENCES } from '@/lib/export/audiences';
import { type ExportOptions, getDefaultExportOptions } from '@/lib/export/exportOptions';
import { useProject } from '@/lib/hooks';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { navigateBack } from '@/lib/navigation';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  const project = useProject();
  const { isLandscape } = useWindowLayout();
  const { source, surfaceProps } = useExportSource();
  const isEmpty = useMemo(() => getProjectBounds(project) === null, [project]);

  const [audience, setAudience] = useState<Audience>('builder');
  const [changes, setChanges] = useState<Partial<ExportOptions>>({});
  const format = isEmpty ? 'json' : (changes.format ?? 'pdf');
  const options = { ...getDefaultExportOptions(format, project.unit), ...changes, format };
  const previewFormat = getPreviewFormat(format);
  const pages = usePreviewPages(source, {
    ...getDefaultExportOptions(previewFormat, project.unit),
    ...changes,
    format: previewFormat,
  });
  const sheets = previewFormat === 'pdf' && pages.status === 'loaded' ? pages.value : undefined;
  const [sheetIndex, setSheetIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const preview = (
    <SheetPreview
      key={previewFormat}
      pages={pages}
      sheetIndex={sheetIndex}
      onSheetIndexChange={setSheetIndex}
      isZoomed={isZoomed}
      onZoomedChange={setIsZoomed}
    />
  );

  function changeOptions(newChanges: Partial<ExportOptions>): void {
    if (getPreviewFormat(newChanges.format ?? format) !== previewFormat) setSheetIndex(0);
    setChanges({ ...changes, ...newChanges });
  }

  function selectAudience(newAudience: Audience): void {
    setAudience(newAudience);
    changeOptions({ format: AUDIENCE_FORMATS[newAudience][0] });
  }

  return (
    <>
      {format === 'brochure' && <ViewSurface {...surfaceProps} />}
      <Screen
        title={t('title')}
        isScrollable={!isEmpty}
        aside={isLandscape && !isEmpty && preview}
        isAsideWide
        footer={<ExportFooter source={source} options={options} />}
      >
        {isEmpty ? (
          <EmptyState
            icon={{ material: 'pencil-ruler' }}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <Button variant="secondary" label={t('empty.action')} onPress={navigateBack} />
          </EmptyState>
        ) : (
          <>
            <ProjectScaleNotice style={styles.notice} />
            <SectionHeading title={t('audiences.title')} />
            <ChipRow
              accessibilityLabel={t('audiences.title')}
              options={AUDIENCES.map((value) => ({ value, label: t(`audiences.names.${value}`) }))}
              value={audience}
              onChange={selectAudience}
            />
            {!isLandscape && preview}
            {getOmittedDetails(project).length > 0 && (
              <NoticeBanner message={t('simplified')} style={styles.notice} />
            )}
            <FormatList
              source={source}
              audience={audience}
              options={options}
              scaleLabel={sheets?.[0]?.scaleLabel}
              sheetCount={sheets?.length}
              onChange={changeOptions}
            />
          </>
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
