import { acceptCommand, updateFloor } from '@atrio/engine';
import { buildEmptyProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { setAppState } from '@test/setAppState';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { Button, DraftField } from '@/components/ui';
import { useApplyCommand, useProject, useReturnToPlan, useSaveStatus, useUndoToast } from '@/lib/hooks';
import { navigateBack, navigateToProject } from '@/lib/navigation';
import { AUTOSAVE_DELAY_MS } from '@/lib/stores/autosaveStore';
import { useEditorStore } from '@/lib/stores/editorStore';

const PROJECT = buildEmptyProject(2);
const TEMPLATE_PROJECT_ID = 'template-garden-house';

function EditorScreen() {
  const project = useProject();
  const saveStatus = useSaveStatus();
  const applyCommand = useApplyCommand();
  const returnToPlan = useReturnToPlan();
  const showUndoToast = useUndoToast();
  const [editCount, setEditCount] = useState(0);
  const [hasCrashed, setHasCrashed] = useState(false);
  if (hasCrashed) throw new Error('render failure');

  function editProject() {
    setEditCount(editCount + 1);
    applyCommand((current) => acceptCommand({ ...current, northAngle: current.northAngle + 10 }));
  }

  return (
    <>
      <Text>{saveStatus}</Text>
      <Text>northAngle {project.northAngle}</Text>
      <Text>editCount {editCount}</Text>
      <DraftField
        label="Name"
        value={project.name}
        onCommit={(name) => applyCommand((current) => acceptCommand({ ...current, name }))}
      />
      <Button label="Edit" onPress={editProject} />
      <Button
        label="Edit upper floor"
        onPress={() => applyCommand((current) => updateFloor(current, UPPER_FLOOR_ID, { name: 'Loft' }))}
      />
      <Button label="Offer undo" onPress={() => showUndoToast('Edited')} />
      <Button label="Budget" onPress={() => navigateToProject(project.id, 'budget')} />
      <Button label="Show plan" onPress={returnToPlan} />
      <Button label="Crash" onPress={() => setHasCrashed(true)} />
      <Button label="Leave" onPress={navigateBack} />
    </>
  );
}

function renderEditor(projectId = PROJECT.id, options = {}) {
  const routes = {
    index: () => <Text>Home</Text>,
    'project/[id]/index': EditorScreen,
    'project/[id]/budget': EditorScreen,
    'project/[id]/viewer': EditorScreen,
  };
  return renderApp({ routes, initialUrl: `/project/${projectId}`, projects: [PROJECT], ...options });
}

/** Navigates from the home screen, which sets other route parameters than a deep link does. */
async function openTemplateScreens(...screenNames) {
  await renderEditor(TEMPLATE_PROJECT_ID, { initialUrl: '/' });
  for (const screenName of screenNames) {
    act(() => navigateToProject(TEMPLATE_PROJECT_ID, screenName));
    await advanceTime(0);
  }
}

/** Reports an error as React Native does when a gesture callback or a timer throws. */
async function reportFatalError() {
  act(() => ErrorUtils.reportFatalError(new Error('gesture failure')));
  await advanceTime(0);
}

afterEach(() => setAppState('active'));

describe('autosave', () => {
  it.each(['Leave', 'Budget'])('saves at once on navigation through %s', async (buttonName) => {
    const { projectRepository } = await renderEditor();
    await pressButtons('Edit', buttonName);

    expect(await projectRepository.loadProject(PROJECT.id)).toMatchObject({ northAngle: 10 });
  });

  it('saves at once when the app goes to the background', async () => {
    const { projectRepository } = await renderEditor();
    await pressButtons('Edit');
    setAppState('background');
    await advanceTime(0);

    expect(await projectRepository.loadProject(PROJECT.id)).toMatchObject({ northAngle: 10 });
  });

  it('saves the text of the focused field when the app goes to the background', async () => {
    const { projectRepository } = await renderEditor();
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Loft');
    setAppState('background');
    await advanceTime(0);

    expect(await projectRepository.loadProject(PROJECT.id)).toMatchObject({ name: 'Loft' });
  });

  it('keeps the edits that failed to save when the app is mounted again', async () => {
    const services = await renderEditor();
    services.deviceState.isStorageFull = true;
    await pressButtons('Edit');
    screen.unmount();
    await renderEditor(PROJECT.id, { services, projects: [] });

    expect(await screen.findByText('northAngle 10')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    const { deviceState } = await renderEditor();
    deviceState.isStorageFull = true;
    await pressButtons('Edit');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });

  it('reopens a project with the edits that failed to save', async () => {
    const { deviceState } = await renderEditor();
    deviceState.isStorageFull = true;
    await pressButtons('Edit', 'Leave');
    act(() => navigateToProject(PROJECT.id));

    expect(await screen.findByText('northAngle 10')).toBeOnTheScreen();
  });
});

describe('template', () => {
  it('stores nothing while it is only viewed', async () => {
    const { projectRows } = await renderEditor(TEMPLATE_PROJECT_ID);
    await pressButtons('Budget', 'Leave', 'Leave');

    expect([...projectRows.keys()]).toEqual([PROJECT.id]);
  });

  it('keeps the notice of the copy beside the toast of the edit', async () => {
    await renderEditor(TEMPLATE_PROJECT_ID);
    await pressButtons('Edit', 'Offer undo');

    expect(screen.getByText('You are now editing your own copy')).toBeOnTheScreen();
  });

  it('does not remount the screen when it is copied', async () => {
    await renderEditor(TEMPLATE_PROJECT_ID);
    await pressButtons('Edit');

    expect(screen.getByText('editCount 1')).toBeOnTheScreen();
  });

  it.each(['budget', 'viewer'])('stays on the %s screen when its edit makes the copy', async (screenName) => {
    await openTemplateScreens(undefined, screenName);
    await pressButtons('Edit');

    expect(screen).toHaveSegments(['project', '[id]', screenName]);
  });

  it('stays above the viewer that opened it when an edit makes the copy', async () => {
    await openTemplateScreens('viewer', 'budget');
    await pressButtons('Edit');

    expect(screen).toHaveSegments(['project', '[id]', 'budget']);
  });

  it('returns to the plan of the copy from the screen that made it', async () => {
    await openTemplateScreens(undefined, 'budget');
    await pressButtons('Edit', 'Show plan', 'Budget', 'Leave', 'Leave');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  it('numbers a copy whose name is in use', async () => {
    const projects = [{ ...PROJECT, name: 'Garden house' }];
    const { projectRepository } = await renderEditor(TEMPLATE_PROJECT_ID, { projects });
    await pressButtons('Edit', 'Leave');

    expect(await projectRepository.listProjects()).toContainEqual(
      expect.objectContaining({ name: 'Garden house (2)' }),
    );
  });

  it('shares one copy between its screens', async () => {
    const { projectRows } = await renderEditor(TEMPLATE_PROJECT_ID);
    await pressButtons('Edit', 'Budget', 'Edit', 'Leave');

    expect(screen.getByText('northAngle 20')).toBeOnTheScreen();
    expect(projectRows.size).toBe(2);
  });
});

describe('undo toast', () => {
  it('reverts the edit', async () => {
    await renderEditor();
    await pressButtons('Edit', 'Offer undo', 'Undo');

    expect(screen.getByText('northAngle 0')).toBeOnTheScreen();
  });

  it('displays the floor of the reverted edit', async () => {
    await renderEditor();
    await pressButtons('Edit upper floor', 'Offer undo', 'Undo');

    expect(useEditorStore.getState().floorId).toBe(UPPER_FLOOR_ID);
  });

  it('closes on the next edit', async () => {
    await renderEditor();
    await pressButtons('Edit', 'Offer undo', 'Edit');

    expect(screen.queryByText('Edited')).toBeNull();
  });
});

describe('error boundary', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  it('saves the project', async () => {
    const { projectRepository } = await renderEditor();
    await pressButtons('Edit', 'Crash');

    expect(screen.getByText('Your work is saved.')).toBeOnTheScreen();
    expect(await projectRepository.loadProject(PROJECT.id)).toMatchObject({ northAngle: 10 });
  });

  it('saves the project after an uncaught error outside rendering', async () => {
    const { projectRepository } = await renderEditor();
    await pressButtons('Edit');
    await reportFatalError();

    expect(await projectRepository.loadProject(PROJECT.id)).toMatchObject({ northAngle: 10 });
  });

  it('stays open after a second uncaught error', async () => {
    await renderEditor();
    await reportFatalError();
    await reportFatalError();

    expect(screen.getByText('Your work is saved.')).toBeOnTheScreen();
  });

  it('restarts at the home screen on Retry after an uncaught error', async () => {
    await renderEditor();
    await reportFatalError();
    await pressButtons('Retry');

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  it('returns to the home screen', async () => {
    await renderEditor();
    await pressButtons('Crash', 'Back to projects');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  it('reopens the copy of a template on Retry', async () => {
    await renderEditor(TEMPLATE_PROJECT_ID);
    await pressButtons('Edit', 'Crash', 'Retry');

    expect(await screen.findByText('northAngle 10')).toBeOnTheScreen();
  });
});

it.each([
  ['budget', true],
  ['viewer', false],
])('sets the iOS back swipe of the %s screen to %s', async (screenName, isEnabled) => {
  await renderEditor();
  act(() => navigateToProject(PROJECT.id, screenName));

  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1)).toHaveProp('gestureEnabled', isEnabled);
});

it('explains that a deleted project cannot be found', async () => {
  await renderEditor('deleted-project');

  expect(await screen.findByText('Project not found')).toBeOnTheScreen();
});
