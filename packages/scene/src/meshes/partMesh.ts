import { InstancedMesh, Mesh, type BufferGeometry, type Material, type Object3D } from 'three';

import type { MeshPart } from './meshPart';

export type PartMesh = Mesh<BufferGeometry, Material>;

export function createPartMesh({ geometry, instanceMatrices }: MeshPart, material: Material): PartMesh {
  if (!instanceMatrices) return new Mesh(geometry, material);
  const mesh = new InstancedMesh(geometry, material, instanceMatrices.length);
  instanceMatrices.forEach((matrix, index) => mesh.setMatrixAt(index, matrix));
  return mesh;
}

/** Frees the geometries, materials and instance buffers under `root`, but not their textures. */
export function disposeMeshes(root: Object3D): void {
  root.traverse((node) => {
    if (!(node instanceof Mesh)) return;
    node.geometry.dispose();
    node.material.dispose();
    if (node instanceof InstancedMesh) node.dispose();
  });
}
