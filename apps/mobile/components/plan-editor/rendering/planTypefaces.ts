import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { fontAssets, fontFamilies } from '@/constants/typography';

export interface PlanTypefaces {
  regular: SkTypeface | null;
  strong: SkTypeface | null;
}

let typefacesPromise: Promise<PlanTypefaces | null> | undefined;

async function loadTypefaces(): Promise<PlanTypefaces> {
  const [regular, strong] = await Promise.all(
    [fontFamilies.medium, fontFamilies.semibold].map((family) =>
      loadData(fontAssets[family], (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)),
    ),
  );
  return { regular, strong };
}

/** Discards the cached promise, so that the next canvas loads the typefaces again. */
function handleLoadFailure(error: unknown): null {
  console.warn('Failed to load the typefaces of plan labels', error);
  typefacesPromise = undefined;
  return null;
}

/** Loads the typefaces of plan labels once for all canvases. Resolves to `null` after a failure. */
export function loadPlanTypefaces(): Promise<PlanTypefaces | null> {
  typefacesPromise ??= loadTypefaces().catch(handleLoadFailure);
  return typefacesPromise;
}

/** Returns `null` until the typefaces have loaded. */
export function usePlanTypefaces(): PlanTypefaces | null {
  const [typefaces, setTypefaces] = useState<PlanTypefaces | null>(null);
  useEffect(() => {
    void loadPlanTypefaces().then(setTypefaces);
  }, []);
  return typefaces;
}
