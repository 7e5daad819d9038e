import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { ROOF_TOOL_MODES, type RoofToolOptions } from '@/lib/editor-tools/site/roofTool';

import type { ToolOptionsProps } from '../editorProps';
import { RoofTypeChoice } from './RoofTypeChoice';

export function RoofOptionsBar({
  options,
  onOptionsChange,
}: ToolOptionsProps<RoofToolOptions>): ReactElement {
  const { t } = useTranslation('site');
  return (
    <>
      <RoofTypeChoice type={options.type} onChange={(type) => onOptionsChange({ ...options, type })} />
      <SegmentedControl
        accessibilityLabel={t('roof.mode')}
        options={ROOF_TOOL_MODES.map((value) => ({ value, label: t(`roof.modes.${value}`) }))}
        value={options.mode}
        onChange={(mode) => onOptionsChange({ ...options, mode })}
      />
    </>
  );
}
