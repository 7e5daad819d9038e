import { nanoid } from 'nanoid/non-secure';

const ID_LENGTH = 12;

export function createId(): string {
  return nanoid(ID_LENGTH);
}
