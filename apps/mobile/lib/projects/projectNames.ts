import { MAX_NAME_LENGTH, projectSchema } from '@atrio/engine';

/** A longer number, such as a year, is part of the name. */
const NUMBERED_NAME = /^(.+) \((\d{1,3})\)$/;

/** Returns `text` without surplus whitespace, or null if that is not a valid project name. */
export function parseProjectName(text: string): string | null {
  return projectSchema.shape.name.safeParse(text.replace(/\s+/g, ' ').trim()).data ?? null;
}

/** Appends `suffix`, and removes whole characters from the end of `name` until the result is a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const characters = [...name];
  while (characters.join('').length + suffix.length > MAX_NAME_LENGTH) characters.pop();
  return characters.join('').trimEnd() + suffix;
}

/**
 * Returns a function that reserves a name and returns it. A name that is among `initialNames` or already reserved
 * gets the next free number, as in "Loft (2)".
 */
export function createNameAllocator(initialNames: string[]): (name: string) => string {
  const usedNames = new Set(initialNames);
  // Without it, a backup of equally named projects takes quadratic time.
  const lastNumbers = new Map<string, number>();

  return (name) => {
    const [, baseName = name, ownNumber = '1'] = NUMBERED_NAME.exec(name) ?? [];
    let number = lastNumbers.get(name) ?? Number(ownNumber);
    let uniqueName = name;
    while (usedNames.has(uniqueName)) {
      number += 1;
      uniqueName = appendNameSuffix(baseName, ` (${number})`);
    }
    lastNumbers.set(name, number);
    usedNames.add(uniqueName);
    return uniqueName;
  };
}
