import type { ReactElement } from 'react';

import { SITE_KINDS, type TerrainToolOptions } from '@/lib/editor-tools/site/terrainTool';

import type { ToolOptionsProps } from '../editorProps';
import { TerrainKindChoice } from './TerrainKindChoice';

export function TerrainOptionsBar({
  options,
  onOptionsChange,
}: ToolOptionsProps<TerrainToolOptions>): ReactElement {
  return (
    <TerrainKindChoice
      kinds={SITE_KINDS}
      kind={options.kind}
      onChange={(kind) => onOptionsChange({ kind })}
    />
  );
}
