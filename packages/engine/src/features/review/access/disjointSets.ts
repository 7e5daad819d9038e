/** A union-find structure. A node that was never joined is a set of its own. */
export class DisjointSets<Node> {
  private readonly parents = new Map<Node, Node>();

  findRoot(node: Node): Node {
    const path: Node[] = [];
    let root = node;
    for (let parent = this.parents.get(root); parent !== undefined; parent = this.parents.get(root)) {
      path.push(root);
      root = parent;
    }
    path.forEach((descendant) => this.parents.set(descendant, root));
    return root;
  }

  joinNodes(a: Node, b: Node): void {
    const rootA = this.findRoot(a);
    const rootB = this.findRoot(b);
    if (rootA !== rootB) this.parents.set(rootA, rootB);
  }

  areJoined(a: Node, b: Node): boolean {
    return this.findRoot(a) === this.findRoot(b);
  }
}
