import path from 'node:path';

export function getModelPath(assetDirectory: string, itemId: string): string {
  return path.join(assetDirectory, 'models', `${itemId}.glb`);
}

export function getThumbnailPath(assetDirectory: string, itemId: string): string {
  return path.join(assetDirectory, 'thumbnails', `${itemId}.webp`);
}
