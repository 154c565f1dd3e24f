import { nanoid } from 'nanoid/non-secure';

/** Returns a row id. Ids are not secrets, and Hermes has no `crypto`. */
export function createId(): string {
  return nanoid();
}
