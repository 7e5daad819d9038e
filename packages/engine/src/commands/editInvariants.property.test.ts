import { EDIT_INVARIANTS } from '@test/invariants/editInvariants';
import { generateEdits } from '@test/invariants/editSequences';

const SEQUENCE_COUNT = Number(process.env.EDIT_SEQUENCE_COUNT ?? 3);
const FIRST_SEED = Number(process.env.EDIT_SEED ?? 0);
const INVARIANT_PATTERN = new RegExp(process.env.EDIT_INVARIANT_PATTERN ?? '');

const invariants = Object.entries(EDIT_INVARIANTS).filter(([name]) => INVARIANT_PATTERN.test(name));
const seeds = Array.from({ length: SEQUENCE_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)('keeps the invariants after every edit of the sequence with seed %i', (seed) => {
  for (const edit of generateEdits(seed)) {
    const violations = invariants.flatMap(([name, checkEdit]) =>
      checkEdit(edit).map((violation) => `${edit.commandName} breaks "${name}": ${violation}`),
    );
    expect(violations).toEqual([]);
  }
});
