import {
  DoubleSide,
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  Mesh,
  PlaneGeometry,
  ShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import { addSrgbOutput } from '../materials/shaderExtension';

export const BILLBOARD_VALUE_COUNT = 4;

/** Returns transparent unit quads that `shader` positions. Each reads four `values` as the attribute `billboard`. */
export function createBillboards(values: Float32Array, shader: ShaderMaterialParameters): Mesh {
  const quad = new PlaneGeometry();
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex(quad.index);
  geometry.setAttribute('position', quad.attributes.position);
  geometry.setAttribute('billboard', new InstancedBufferAttribute(values, BILLBOARD_VALUE_COUNT));
  geometry.instanceCount = values.length / BILLBOARD_VALUE_COUNT;

  const material = new ShaderMaterial({ ...shader, side: DoubleSide, transparent: true, depthWrite: false });
  const mesh = new Mesh(geometry, addSrgbOutput(material));
  mesh.frustumCulled = false;
  return mesh;
}
