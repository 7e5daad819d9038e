import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

/** An Ionicons name, or a MaterialCommunityIcons name for building tools. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const iconFontAssets = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={colors[color]} />
  );
}
