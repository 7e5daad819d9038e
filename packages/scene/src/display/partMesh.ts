import { type BufferGeometry, type Material, Mesh, MeshDepthMaterial, type Object3D } from 'three';

import { addPlacementShader } from '../materials/placementShader';
import { ObjectGeometry } from '../objects/objectGeometry';

export type PartMesh = Mesh<BufferGeometry, Material>;

/** Returns a mesh that takes ownership of `material`. */
export function createPartMesh(
  geometry: BufferGeometry,
  material: Material,
  { castShadow = false, receiveShadow = false, renderOrder = 0 } = {},
): PartMesh {
  const properties = { castShadow, receiveShadow, renderOrder };
  if (!(geometry instanceof ObjectGeometry)) return Object.assign(new Mesh(geometry, material), properties);

  const mesh = Object.assign(new Mesh(geometry, material), properties);
  addPlacementShader(material, mesh);
  if (castShadow) {
    mesh.customDepthMaterial = new MeshDepthMaterial();
    addPlacementShader(mesh.customDepthMaterial, mesh);
  }
  return mesh;
}

/** Frees the geometries and materials under `root`, but not the textures of the materials. */
export function disposeMeshes(root: Object3D): void {
  root.traverse((node) => {
    if (!(node instanceof Mesh)) return;
    node.geometry.dispose();
    node.material.dispose();
    node.customDepthMaterial?.dispose();
  });
}
