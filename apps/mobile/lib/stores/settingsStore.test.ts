import { createFakeServices } from '@test/fakes/fakeServices';

import { createSettingsStore } from './settingsStore';

async function loadSettings(storage) {
  const store = createSettingsStore(storage);
  await store.getState().loadSettings();
  return store.getState().settings;
}

describe('settingsStore', () => {
  it('restores a change after a restart', async () => {
    const { settingsStorage } = createFakeServices();
    await createSettingsStore(settingsStorage).getState().updateSettings({ language: 'es' });

    expect(await loadSettings(settingsStorage)).toMatchObject({ language: 'es' });
  });

  it('uses the defaults when the stored text is not JSON', async () => {
    expect(await loadSettings({ getItem: async () => '{' })).toEqual({
      language: null,
      theme: null,
      unitSystem: 'metric',
      palette: 'standard',
      recentCatalogIds: [],
    });
  });

  it('keeps the valid settings beside an invalid one', async () => {
    const storage = { getItem: async () => JSON.stringify({ language: 'fr', palette: 'cad' }) };

    expect(await loadSettings(storage)).toMatchObject({ language: null, palette: 'cad' });
  });
});
