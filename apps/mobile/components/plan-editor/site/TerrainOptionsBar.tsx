import { TERRAIN_KINDS } from '@atrio/engine';
import type { ReactElement } from 'react';

import type { TerrainToolOptions } from '@/lib/editor-tools/site/terrainTool';

import type { ToolOptionsProps } from '../editorProps';
import { TerrainKindChoice } from './TerrainKindChoice';

export function TerrainOptionsBar({
  options,
  onOptionsChange,
}: ToolOptionsProps<TerrainToolOptions>): ReactElement {
  return (
    <TerrainKindChoice
      kinds={TERRAIN_KINDS}
      kind={options.kind}
      onChange={(kind) => onOptionsChange({ kind })}
    />
  );
}
