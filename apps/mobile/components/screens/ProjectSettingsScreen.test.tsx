import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Appearance, useColorScheme } from 'react-native';

import { themes } from '@/constants/theme';
import { AUTOSAVE_DELAY_MS } from '@/lib/stores/autosaveStore';

import { ProjectSettingsScreen } from './ProjectSettingsScreen';

function renderTemplateSettings(systemColorScheme = 'light') {
  jest.mocked(useColorScheme).mockReturnValue(systemColorScheme);
  return renderApp({
    routes: { 'project/[id]/settings': ProjectSettingsScreen },
    initialUrl: '/project/template-garden-house/settings',
  });
}

async function selectOptions(...names: string[]) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('radio', { name }));
    await advanceTime(0);
  }
}

function getNameField() {
  return screen.getByDisplayValue('Garden house');
}

describe('theme', () => {
  it.each(['light', 'dark'])('follows a %s system by default', async (colorScheme) => {
    await renderTemplateSettings(colorScheme);

    expect(getNameField()).toHaveStyle({ color: themes[colorScheme].colors.text });
  });

  it('overrides the system with the selected theme', async () => {
    await renderTemplateSettings('dark');
    await selectOptions('Light');

    expect(getNameField()).toHaveStyle({ color: themes.light.colors.text });
  });

  it('has a light status bar in the dark theme', async () => {
    await renderTemplateSettings();
    await selectOptions('Dark');

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });

  it("sets the window's color scheme, and resets it for System", async () => {
    await renderTemplateSettings();
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await selectOptions('Dark', 'System');

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });

  it('changes without remounting the screen', async () => {
    await renderTemplateSettings();
    const nameField = getNameField();
    await selectOptions('Dark');

    expect(nameField).toBeOnTheScreen();
  });
});

describe('a change of language', () => {
  it('translates an unedited template', async () => {
    await renderTemplateSettings();
    await selectOptions('Español');

    expect(screen.getByDisplayValue('Casa con jardín')).toBeOnTheScreen();
  });

  it('does not copy the template', async () => {
    const { projectRepository } = await renderTemplateSettings();
    await selectOptions('Español');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(await projectRepository.listProjects()).toEqual([]);
    expect(screen.queryByText('Estás editando tu propia copia')).toBeNull();
  });

  it("keeps the names of the user's copy", async () => {
    await renderTemplateSettings();
    await selectOptions('CAD', 'Español');

    expect(getNameField()).toBeOnTheScreen();
  });
});
