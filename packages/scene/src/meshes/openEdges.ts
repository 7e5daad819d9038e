/** Collects the edges of a triangle mesh that no other triangle shares. Equal `Vertex` values are one vertex. */
export class OpenEdges<Vertex> {
  private readonly endsByStart = new Map<Vertex, Vertex[]>();

  addTriangle(a: Vertex, b: Vertex, c: Vertex): void {
    this.addEdge(a, b);
    this.addEdge(b, c);
    this.addEdge(c, a);
  }

  /** Returns a fan of triangles for each hole in the mesh, after which no edge is open. */
  closeHoles(): Vertex[][] {
    const triangles: Vertex[][] = [];
    for (const [first, ends] of this.endsByStart) {
      for (let start = ends.pop(); start !== undefined; start = ends.pop()) {
        let end = this.endsByStart.get(start)?.pop();
        while (end !== undefined && end !== first) {
          triangles.push([first, end, start]);
          start = end;
          end = this.endsByStart.get(start)?.pop();
        }
      }
    }
    return triangles;
  }

  private addEdge(start: Vertex, end: Vertex): void {
    const oppositeEnds = this.endsByStart.get(end);
    const oppositeIndex = oppositeEnds?.indexOf(start) ?? -1;
    const ends = this.endsByStart.get(start);
    if (oppositeIndex >= 0) oppositeEnds?.splice(oppositeIndex, 1);
    else if (ends) ends.push(end);
    else this.endsByStart.set(start, [end]);
  }
}
