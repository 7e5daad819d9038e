import { acceptCommand, rejectCommand, updateProject } from '@atrio/engine';
import { buildEmptyProject } from '@test/builders/projects';
import { pressButtons, renderApp } from '@test/renderApp';
import { screen } from 'expo-router/testing-library';

import { Button } from '@/components/ui';

import { useRunUndoableCommand } from './useRunUndoableCommand';

async function runCommandInApp(command) {
  function CommandButton() {
    const runUndoableCommand = useRunUndoableCommand();
    return <Button label="Run" onPress={() => runUndoableCommand(command, 'Applied')} />;
  }
  const project = buildEmptyProject();
  await renderApp({
    routes: { 'project/[id]/index': CommandButton },
    initialUrl: `/project/${project.id}`,
    projects: [project],
  });
  await pressButtons('Run');
}

describe('useRunUndoableCommand', () => {
  it('offers Undo for a command that changes the project', async () => {
    await runCommandInApp((project) => updateProject(project, { name: 'Loft' }));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('confirms a command that changes nothing without Undo', async () => {
    await runCommandInApp((project) => acceptCommand(project));

    expect(screen.getByText('Applied')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('displays the error of a rejected command', async () => {
    await runCommandInApp(() => rejectCommand('elementNotFound'));

    expect(screen.getByText('This element no longer exists')).toBeOnTheScreen();
  });
});
