import path from 'node:path';

export const ASSET_DIRECTORY = path.join(__dirname, '../../../apps/mobile/assets');
