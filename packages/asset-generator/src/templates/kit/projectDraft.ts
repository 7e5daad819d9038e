import type { LocalizedText } from '@atrio/catalog';
import type { CommandResult, FurnishingOptions, Project } from '@atrio/engine';

/** The state that the builders of one template share. */
export class ProjectDraft {
  /** The names of floors and rooms, by id. */
  readonly names = new Map<string, LocalizedText>();
  /** Applied last, so that the furniture avoids every door, stair and explicitly placed object. */
  readonly furnishings: { roomId: string; options: FurnishingOptions }[] = [];

  constructor(public project: Project) {}

  /** Runs an engine command and returns the id that it created, if any. Throws if the command is rejected. */
  runCommand<Inputs extends unknown[]>(
    command: (project: Project, ...inputs: Inputs) => CommandResult,
    ...inputs: Inputs
  ): string {
    const result = command(this.project, ...inputs);
    if (!result.ok) {
      throw this.createError(
        `a command rejected ${JSON.stringify(inputs)} with ${JSON.stringify(result.error)}`,
      );
    }
    this.project = result.project;
    return result.createdId ?? '';
  }

  createError(message: string): Error {
    return new Error(`Template ${this.project.id}: ${message}`);
  }
}
