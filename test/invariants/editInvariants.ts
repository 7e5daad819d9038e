import type { EditInvariants } from './appliedEdit';
import { ATTACHMENT_INVARIANTS } from './attachmentInvariants';
import { IDENTITY_INVARIANTS } from './identityInvariants';
import { QUANTITY_INVARIANTS } from './quantityInvariants';
import { REVIEW_INVARIANTS } from './reviewInvariants';
import { SHAPE_INVARIANTS } from './shapeInvariants';

/** What must hold after every accepted command. */
export const EDIT_INVARIANTS: EditInvariants = {
  ...IDENTITY_INVARIANTS,
  ...SHAPE_INVARIANTS,
  ...ATTACHMENT_INVARIANTS,
  ...REVIEW_INVARIANTS,
  ...QUANTITY_INVARIANTS,
};
