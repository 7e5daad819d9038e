import { isDeepEqual, type Project } from '@atrio/engine';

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
  getStructureRevision(project: Project): symbol {
    return this.getRevision('structure', { ...project, objects: null, updatedAt: null });
  }
}
