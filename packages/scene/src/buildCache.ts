import { isDeepEqual, omitFinishes, type Project } from '@atrio/engine';

interface CacheEntry {
  inputs: unknown;
  value: unknown;
}

/** The intermediate results of one build of a scene. The next build reuses those whose inputs an edit left equal. */
export class BuildCache {
  private readonly entries = new Map<string, CacheEntry>();
  private readonly previousEntries: Map<string, CacheEntry> | undefined;

  constructor(previousCache?: BuildCache) {
    this.previousEntries = previousCache?.entries;
  }

  /** `key` names the value, and `inputs` must hold everything that `computeValue` reads. */
  getValue<Value>(key: string, inputs: unknown, computeValue: () => Value): Value {
    const previous = this.entries.get(key) ?? this.previousEntries?.get(key);
    const value =
      previous && isDeepEqual(previous.inputs, inputs) ? (previous.value as Value) : computeValue();
    this.entries.set(key, { inputs, value });
    return value;
  }

  /** Returns a symbol that changes when `inputs` do. It stands for them among the inputs of other values. */
  getRevision(key: string, inputs: unknown): symbol {
    return this.getValue(key, inputs, () => Symbol(key));
  }

  /** Returns the revision of everything in `project` but its objects. */
  getBuildingRevision(project: Project): symbol {
    return this.getRevision('building', { ...project, objects: null, updatedAt: null });
  }

  /** Like `getBuildingRevision`, but without the openings and finishes, on which no object depends. */
  getStructureRevision(project: Project): symbol {
    const [walls, rooms] = [project.walls, project.rooms].map((entities) =>
      entities.map((entity) => omitFinishes(entity)),
    );
    return this.getRevision('structure', {
      ...project,
      walls,
      rooms,
      openings: null,
      objects: null,
      updatedAt: null,
    });
  }
}
