import fc from 'fast-check';

import { serializeProject } from '@atrio/engine';
import { commandSequence, createCommand } from '@test/arbitraries/commands';
import { buildGardenHouse } from '@test/builders/projects';

import { createHistory, pushState, undoState } from './history';

it('restores each earlier state of a random command sequence exactly', () => {
  fc.assert(
    fc.property(commandSequence, (steps) => {
      let history = createHistory(buildGardenHouse());
      const snapshots: string[] = [];
      for (const command of steps.map((step) => createCommand(step))) {
        const snapshot = serializeProject(history.present);
        const result = command(history.present);
        if (!result.ok) continue;
        snapshots.push(snapshot);
        history = pushState(history, result.project);
      }
      for (const snapshot of snapshots.reverse()) {
        history = undoState(history);
        expect(serializeProject(history.present)).toBe(snapshot);
      }
    }),
    { seed: 3, numRuns: 20 },
  );
});
