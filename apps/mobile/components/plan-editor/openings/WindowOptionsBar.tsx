import { getRoofsAbove } from '@atrio/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { getWindowHost, WINDOW_HOSTS, type WindowToolOptions } from '@/lib/editor-tools/openings/windowTool';
import { useProject } from '@/lib/hooks';

import type { ToolOptionsProps } from '../editorProps';
import { OpeningStyleChoice } from './OpeningStyleChoice';
import { RoofOpeningStyleChoice } from './RoofOpeningStyleChoice';

export function WindowOptionsBar({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<WindowToolOptions>): ReactNode {
  const { t } = useTranslation('site');
  const project = useProject();
  return (
    <>
      {getRoofsAbove(project, floorId).length > 0 && (
        <SegmentedControl
          accessibilityLabel={t('roofOpening.host')}
          options={WINDOW_HOSTS.map((value) => ({ value, label: t(`roofOpening.hosts.${value}`) }))}
          value={options.host}
          onChange={(host) => onOptionsChange({ ...options, host })}
        />
      )}
      {getWindowHost(project, floorId, options) === 'roof' ? (
        <RoofOpeningStyleChoice
          styleId={options.roofStyleId}
          onChange={(roofStyleId) => onOptionsChange({ ...options, roofStyleId })}
        />
      ) : (
        <OpeningStyleChoice
          kind="window"
          styleId={options.styleId}
          onChange={(styleId) => onOptionsChange({ ...options, styleId })}
        />
      )}
    </>
  );
}
