import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useProject } from '@/lib/hooks';
import { findEstimatedFloor } from '@/lib/floor-scale/scaleReferences';

import { EstimatedScaleNotice } from './EstimatedScaleNotice';

/** For a screen about all floors: the notice of the first floor whose scale is an estimate, if any. */
export function ProjectScaleNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const floor = findEstimatedFloor(useProject());
  if (!floor) return null;
  return (
    <View style={style}>
      <EstimatedScaleNotice floorId={floor.id} />
    </View>
  );
}
