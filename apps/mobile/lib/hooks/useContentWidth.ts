import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const ContentWidthContext = createContext<number | null>(null);

/** Returns the width of the enclosing sheet or screen column, with its padding, or else that of the window. */
export function useContentWidth(): number {
  const windowWidth = useWindowDimensions().width;
  return useContext(ContentWidthContext) ?? windowWidth;
}

/** Returns the number of grid columns of at least `minColumnWidth` points that fit in the content width. */
export function useColumnCount(minColumnWidth: number): number {
  return Math.max(1, Math.floor(useContentWidth() / minColumnWidth));
}
