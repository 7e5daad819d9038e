export const textureAssets = new Map<string, { color: number; normal?: number }>();
