import { findViolations } from '@test/invariants/editInvariants';
import { generateEdits } from '@test/invariants/editSequences';

const SEQUENCE_COUNT = Number(process.env.EDIT_SEQUENCE_COUNT ?? 3);
const FIRST_SEED = Number(process.env.EDIT_SEED ?? 0);
const INVARIANT_PATTERN = new RegExp(process.env.EDIT_INVARIANT_PATTERN ?? '');

const seeds = Array.from({ length: SEQUENCE_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)('keeps the invariants after every edit of the sequence with seed %i', (seed) => {
  for (const edit of generateEdits(seed)) expect(findViolations(edit, INVARIANT_PATTERN)).toEqual([]);
});
