import type { ItemOutline } from './catalogItem';

/** An item seen from above with its hidden lines removed, in meters in the item's frame. */
export interface PlanSymbol<Path = ItemOutline> {
  /** The silhouette, as closed rings. */
  regions: { polygon: Path; holes: Path[] }[];
  /** Open polylines inside the silhouette. A closed line repeats its first point. */
  detailLines: Path[];
}

const MILLIMETERS_PER_METER = 1000;

let encodedSymbols: Map<string, string> | undefined;
const decodedSymbols = new Map<string, PlanSymbol>();

function mapPaths<Input, Output>(
  symbol: PlanSymbol<Input>,
  mapPath: (path: Input) => Output,
): PlanSymbol<Output> {
  return {
    regions: symbol.regions.map(({ polygon, holes }) => ({
      polygon: mapPath(polygon),
      holes: holes.map(mapPath),
    })),
    detailLines: symbol.detailLines.map(mapPath),
  };
}

function decodePath(coordinates: number[]): ItemOutline {
  return Array.from({ length: coordinates.length / 2 }, (_, index) => [
    coordinates[2 * index] / MILLIMETERS_PER_METER,
    coordinates[2 * index + 1] / MILLIMETERS_PER_METER,
  ]);
}

function encodePath(path: ItemOutline): number[] {
  return path.flat().map((meters) => Math.round(meters * MILLIMETERS_PER_METER));
}

/** Returns the stored form: JSON text, parsed on demand, whose paths are flat arrays of integer millimeters. */
export function encodePlanSymbol(symbol: PlanSymbol): string {
  return JSON.stringify(mapPaths(symbol, encodePath));
}

/** Returns the symbol of the item `id`, or undefined for an unknown id. The first call loads the symbol data. */
export function getPlanSymbol(id: string): PlanSymbol | undefined {
  encodedSymbols ??= new Map(require('../generated/planSymbols.json'));
  const encodedSymbol = encodedSymbols.get(id);
  if (encodedSymbol && !decodedSymbols.has(id)) {
    decodedSymbols.set(id, mapPaths(JSON.parse(encodedSymbol), decodePath));
  }
  return decodedSymbols.get(id);
}
