/** An import between two files, by their paths from the repository root. */
export interface FileImport {
  source: string;
  target: string;
}

/** For each directory, one import into each of the sibling directories that it depends on. */
type DirectoryGraph = Map<string, Map<string, FileImport>>;

/** Returns the sibling directories at which the paths of an import diverge, or null if one of them is a file. */
function getSiblingDirectories({ source, target }: FileImport): string[] | null {
  const paths = [source, target].map((file) => file.split('/').slice(0, -1));
  const depth = paths[0].findIndex((name, index) => name !== paths[1][index]);
  if (depth === -1 || depth === paths[1].length) return null;
  return paths.map((names) => names.slice(0, depth + 1).join('/'));
}

function createDirectoryGraph(imports: FileImport[]): DirectoryGraph {
  const graph: DirectoryGraph = new Map();
  for (const fileImport of imports) {
    const directories = getSiblingDirectories(fileImport);
    if (!directories) continue;
    const [source, target] = directories;
    graph.set(source, (graph.get(source) ?? new Map()).set(target, fileImport));
  }
  return graph;
}

function findShortestCycle(graph: DirectoryGraph, start: string): FileImport[] | null {
  // The iteration also visits the routes that it adds, which makes it a breadth-first search.
  const routes = new Map<string, FileImport[]>([[start, []]]);
  for (const [directory, route] of routes) {
    for (const [target, fileImport] of graph.get(directory) ?? []) {
      if (target === start) return [...route, fileImport];
      if (!routes.has(target)) routes.set(target, [...route, fileImport]);
    }
  }
  return null;
}

/** Returns cycles between sibling directories, each as its imports. A directory includes its subdirectories. */
export function findDirectoryCycles(imports: FileImport[]): FileImport[][] {
  const graph = createDirectoryGraph(imports);
  const cycles: FileImport[][] = [];
  for (const directory of graph.keys()) {
    const cycle = findShortestCycle(graph, directory);
    if (cycle) cycles.push(cycle);
    graph.delete(directory);
  }
  return cycles;
}
