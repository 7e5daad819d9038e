import type { AppliedEdit, EditInvariants } from './appliedEdit';
import { ATTACHMENT_INVARIANTS } from './attachmentInvariants';
import { IDENTITY_INVARIANTS } from './identityInvariants';
import { QUANTITY_INVARIANTS } from './quantityInvariants';
import { REVIEW_INVARIANTS } from './reviewInvariants';
import { SHAPE_INVARIANTS } from './shapeInvariants';

/** What must hold after every accepted command. */
const EDIT_INVARIANTS: EditInvariants = {
  ...IDENTITY_INVARIANTS,
  ...SHAPE_INVARIANTS,
  ...ATTACHMENT_INVARIANTS,
  ...REVIEW_INVARIANTS,
  ...QUANTITY_INVARIANTS,
};

/** Describes each violation of the invariants whose names match `pattern`. */
export function findViolations(edit: AppliedEdit, pattern = /./): string[] {
  return Object.entries(EDIT_INVARIANTS)
    .filter(([name]) => pattern.test(name))
    .flatMap(([name, checkEdit]) =>
      checkEdit(edit).map((violation) => `${edit.commandName} breaks "${name}": ${violation}`),
    );
}
