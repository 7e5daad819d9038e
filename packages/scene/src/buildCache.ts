import { isDeepEqual } from '@atrio/engine';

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

  /** `key` is unique within a build, and `inputs` must hold everything that `computeValue` reads. */
  getValue<Value>(key: string, inputs: unknown, computeValue: () => Value): Value {
    const previous = this.previousEntries?.get(key);
    const value =
      previous && isDeepEqual(previous.inputs, inputs) ? (previous.value as Value) : computeValue();
    this.entries.set(key, { inputs, value });
    return value;
  }
}
