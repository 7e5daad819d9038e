import { MAX_NAME_LENGTH, projectSchema } from '@atrio/engine';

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
