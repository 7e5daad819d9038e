import { getAppearance } from '@atrio/catalog';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { swatchAssets } from '@/assets/swatches';

/** Fills its parent with the picture of a material, or with its color if it has none. */
export function MaterialSwatch({ materialId }: { materialId: string }): ReactNode {
  const source = swatchAssets.get(materialId);
  const style = [styles.swatch, { backgroundColor: getAppearance(materialId).color }];
  return source ? <Image source={source} style={style} fadeDuration={0} /> : <View style={style} />;
}

const styles = StyleSheet.create({ swatch: { width: '100%', height: '100%' } });
