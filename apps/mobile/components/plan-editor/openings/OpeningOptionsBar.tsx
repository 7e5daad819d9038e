import type { ReactNode } from 'react';

import type { OpeningToolOptions } from '@/lib/editor-tools/openings/openingTool';

import type { ToolOptionsProps } from '../editorProps';
import { OpeningStyleChoice } from './OpeningStyleChoice';

export function OpeningOptionsBar({
  options,
  onOptionsChange,
}: ToolOptionsProps<OpeningToolOptions>): ReactNode {
  return (
    <OpeningStyleChoice
      key={options.kind}
      {...options}
      onChange={(styleId) => onOptionsChange({ ...options, styleId })}
    />
  );
}
