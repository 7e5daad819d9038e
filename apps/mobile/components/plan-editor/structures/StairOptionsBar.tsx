import { findFloorBelow } from '@atrio/engine';
import type { ReactElement } from 'react';

import type { StairToolOptions } from '@/lib/editor-tools/structures/stairTool';
import { useProject } from '@/lib/hooks';

import type { ToolOptionsProps } from '../editorProps';
import { DirectionChoice } from './DirectionChoice';
import { StairShapeChoice } from './StairShapeChoice';

export function StairOptionsBar({
  floorId,
  options,
  onOptionsChange,
}: ToolOptionsProps<StairToolOptions>): ReactElement {
  const floorBelow = findFloorBelow(useProject(), floorId);
  return (
    <>
      <StairShapeChoice
        shape={options.shape}
        turn="left"
        onChange={(shape) => onOptionsChange({ ...options, shape })}
      />
      {floorBelow && (
        <DirectionChoice
          direction={options.direction}
          onChange={(direction) => onOptionsChange({ ...options, direction })}
        />
      )}
    </>
  );
}
