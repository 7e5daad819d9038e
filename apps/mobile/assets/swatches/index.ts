export const swatchAssets = new Map<string, number>();
