import { computeBudget, getDesignProject } from '@atrio/engine';
import { buildExistingFlat, buildFlatWithTwoDesigns, removePartition } from '@test/builders/renovations';
import { createInstance } from 'i18next';

import english from '../i18n/en';
import { createDraftStore } from '../stores/projectStore';
import { findLineDifferences, getComparedKeys } from './designComparison';
import { createWorkList } from './workList';

describe('createWorkList', () => {
  it('lists the work of each room in plain words, with what goes first', async () => {
    const t = await createInstance().init({ lng: 'en', defaultNS: 'designs', resources: { en: english } });

    const sections = createWorkList(t, buildFlatWithTwoDesigns(), { unitSystem: 'metric', language: 'en' });

    expect(sections.find(({ room }) => room?.name === 'Study')?.tasks).toEqual([
      { text: 'Lift the floor: Oak boards', quantity: '10.64 m²', isNew: false },
      { text: 'Lay the floor: Porcelain tile', quantity: '10.64 m²', isNew: true },
    ]);
  });
});

describe('comparing designs', () => {
  it('replaces a chosen design that was deleted', () => {
    expect(getComparedKeys(buildFlatWithTwoDesigns(), [7, 'existing'])).toEqual(['existing', 1]);
  });

  it('lists a line that only one design has', () => {
    const project = buildFlatWithTwoDesigns();

    const differences = findLineDifferences(
      [1, 2].map((key) => computeBudget(getDesignProject(project, key))),
    );

    expect(differences.find(({ key }) => key === 'demolition:wall-demolition')?.lines).toMatchObject([
      { quantity: 8.91 },
      undefined,
    ]);
  });

  it('omits the lines that are equal', () => {
    const budget = computeBudget(buildFlatWithTwoDesigns());

    expect(findLineDifferences([budget, budget])).toEqual([]);
  });
});

describe('displaying another design', () => {
  it('is no undo step', () => {
    const store = createDraftStore(buildFlatWithTwoDesigns());

    store.getState().showDesign(1);

    expect(store.getState()).toMatchObject({ canUndo: false, project: { walls: { length: 4 } } });
  });

  it('lets Undo return to the design of the last edit', () => {
    const project = buildExistingFlat();
    const store = createDraftStore(project);
    store.getState().applyCommand(removePartition);
    store.getState().showDesign('existing');

    store.getState().undo();

    expect(store.getState().project).toEqual({ ...project, updatedAt: expect.any(String) });
  });
});
