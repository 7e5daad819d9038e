// Usage: npm run generate:assets [-- GENERATOR_NAME... [--only ID_OR_CATEGORY,...]]
import { parseArgs } from 'node:util';

import { generateHomeIllustration } from './branding/generateHomeIllustration';
import { generateIcons } from './branding/generateIcons';
import { generateModels } from './models/generateModels';
import { generateTemplates } from './templates/generateTemplates';
import { generateTextures } from './textures/generateTextures';

const { positionals: requestedNames, values: options } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string' } },
});
const filters = options.only?.split(',');

/** In dependency order: a generator may read the files of those before it. */
const generators = new Map<string, () => Promise<void>>([
  ['icons', generateIcons],
  ['textures', (): Promise<void> => generateTextures(filters)],
  ['models', (): Promise<void> => generateModels(filters)],
  ['templates', (): Promise<void> => generateTemplates(filters)],
  ['illustration', generateHomeIllustration],
]);

async function main(): Promise<void> {
  const allNames = [...generators.keys()];
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    const generateAssets = generators.get(name);
    if (!generateAssets)
      throw new Error(`Generator name must be one of ${allNames.join(', ')}; received ${name}`);
    console.log(`Generating ${name}`);
    await generateAssets();
  }
}

void main();
