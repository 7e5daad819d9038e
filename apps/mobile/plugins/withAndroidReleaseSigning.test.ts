import { existsSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../app.config';
import withAndroidReleaseSigning from './withAndroidReleaseSigning';

const MODULE_DIRECTORY = path.join(__dirname, '../android/app');
const TEMPLATE_CONTENTS = 'android { buildTypes { release { signingConfig signingConfigs.debug } } }';

/** Returns `android/app/build.gradle` after the plugin has modified `contents`. */
async function applyPlugin(contents: string): Promise<string> {
  const config = withAndroidReleaseSigning({ name: 'Test', slug: 'test' });
  const result = await config.mods.android.appBuildGradle({ modRequest: {}, modResults: { contents } });
  return result.modResults.contents;
}

describe('withAndroidReleaseSigning', () => {
  it('is a plugin of the app', () => {
    expect(appConfig.plugins).toContain('./plugins/withAndroidReleaseSigning');
  });

  it("applies an existing script after the template's signing config", async () => {
    const contents = await applyPlugin(TEMPLATE_CONTENTS);
    const [, scriptPath] = /signingConfigs\.debug.*\napply from: '(.+)'\n$/.exec(contents);

    expect(existsSync(path.join(MODULE_DIRECTORY, scriptPath))).toBe(true);
  });

  it('changes nothing in a second prebuild', async () => {
    const contents = await applyPlugin(TEMPLATE_CONTENTS);

    expect(await applyPlugin(contents)).toBe(contents);
  });
});
