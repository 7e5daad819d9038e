import { acceptCommand, fixReviewIssue, rejectCommand, reviewProject } from '@atrio/engine';
import { buildEmptyProject, buildRectangleProject } from '@test/builders/projects';

import { createProjectStore } from './projectStore';

function setUpStore({ isTemplate = false, project = buildEmptyProject() } = {}) {
  const savedProjects = [];
  let copyCount = 0;
  const store = createProjectStore({
    project,
    isTemplate,
    getCopyName: (name) => name,
    createProjectId: () => `copy-${++copyCount}`,
    scheduleSave: (project) => savedProjects.push(project),
  });
  const renameProject = (name) =>
    store.getState().applyCommand((current) => acceptCommand({ ...current, name }));
  return { store, savedProjects, renameProject };
}

describe('projectStore', () => {
  it('schedules a save for an edit, its undo and its redo', () => {
    const { store, savedProjects, renameProject } = setUpStore();
    renameProject('Loft');
    store.getState().undo();
    store.getState().redo();

    expect(savedProjects.map((project) => project.name)).toEqual(['Loft', 'Test', 'Loft']);
  });

  it('sets updatedAt on an edit', () => {
    const { store, renameProject } = setUpStore();
    renameProject('Loft');

    expect(store.getState().project.updatedAt).not.toBe(buildEmptyProject().updatedAt);
  });

  it.each([
    ['a rejected command', (state) => state.applyCommand(() => rejectCommand('wallTooShort'))],
    ['a command that changes nothing', (state) => state.applyCommand(acceptCommand)],
    ['an undo without history', (state) => state.undo()],
  ])('neither copies nor saves a template for %s', (_, runAction) => {
    const { store, savedProjects } = setUpStore({ isTemplate: true });
    runAction(store.getState());

    expect(store.getState()).toBe(store.getInitialState());
    expect(savedProjects).toEqual([]);
  });

  it('creates exactly one copy of a template', () => {
    const { store, savedProjects, renameProject } = setUpStore({ isTemplate: true });
    renameProject('Loft');
    store.getState().undo();
    renameProject('Cabin');

    expect(savedProjects.map(({ id, name }) => [id, name])).toEqual([
      ['copy-1', 'Loft'],
      ['copy-1', 'Test'],
      ['copy-1', 'Cabin'],
    ]);
  });

  it('undoes the first edit to the updated template', () => {
    const { store, renameProject } = setUpStore({ isTemplate: true });
    store.getState().updateTemplate((template) => ({ ...template, name: 'Prueba' }));
    renameProject('Loft');
    store.getState().undo();

    expect(store.getState().project.name).toBe('Prueba');
  });

  it('saves a review fix of a template in a copy', () => {
    const template = buildRectangleProject();
    const { store, savedProjects } = setUpStore({ isTemplate: true, project: template });
    const [issue] = reviewProject(template);
    store.getState().applyCommand((project) => acceptCommand(fixReviewIssue(project, issue)));

    expect(savedProjects).toMatchObject([{ id: 'copy-1', openings: [{ kind: 'door' }] }]);
  });

  it('points the floors of a copy at its new id', () => {
    const { store, renameProject } = setUpStore({ isTemplate: true });
    renameProject('Loft');

    expect(store.getState().project.floors[0].projectId).toBe('copy-1');
  });
});
