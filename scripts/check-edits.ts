// Checks the edit invariants on random sequences, and lists the first violation of each sequence.
import { findViolations } from '@test/invariants/editInvariants';
import { generateEdits } from '@test/invariants/editSequences';

const PROGRESS_INTERVAL = 5000;

const [minEditCount, firstSeed = 0] = process.argv.slice(2).map(Number);
if (!Number.isInteger(minEditCount) || !Number.isInteger(firstSeed) || firstSeed < 0)
  throw new Error('Usage: check-edits.ts EDIT_COUNT [FIRST_SEED]');

let [seed, editCount, failedSequenceCount] = [firstSeed, 0, 0];
for (; editCount < minEditCount; seed++) {
  for (const edit of generateEdits(seed)) {
    if (++editCount % PROGRESS_INTERVAL === 0) console.log(`${editCount} edits checked`);
    const [violation] = findViolations(edit);
    if (!violation) continue;
    console.log(`Seed ${seed}: ${violation}`);
    failedSequenceCount++;
    break;
  }
}
console.log(
  `${editCount} edits with seeds ${firstSeed} to ${seed - 1}: ${failedSequenceCount} sequences failed`,
);
process.exitCode = Number(failedSequenceCount > 0);
