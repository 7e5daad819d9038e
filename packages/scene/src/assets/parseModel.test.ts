import { readFileSync } from 'node:fs';

import { Matrix4, Vector3 } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import { createPrimitiveGeometry } from '../objects/primitiveGeometry';
import { parseModel } from './parseModel';

const file = readFileSync('apps/mobile/assets/models/bed-double.glb');

function replaceText(text: string, replacement: string) {
  return new Uint8Array(Buffer.from(file.toString('latin1').replace(text, replacement), 'latin1')).buffer;
}

describe('parseModel', () => {
  it.each(['position', 'normal', 'color'])('reads the same %s values as GLTFLoader', async (name) => {
    const { buffer } = new Uint8Array(file);
    const [node] = (await new GLTFLoader().parseAsync(buffer, '')).scene.children;
    const expected = node.children[1].geometry.attributes[name];
    const placement = {
      primitive: parseModel(buffer)[1],
      scale: new Vector3(1, 1, 1).divide(node.scale),
      pose: new Matrix4(),
    };
    const actual = createPrimitiveGeometry(placement, { type: 'model', id: 'matte' }).attributes[name];
    const errors = Array.from({ length: expected.count }, (_, index) =>
      new Vector3()
        .fromBufferAttribute(actual, index)
        .distanceTo(new Vector3().fromBufferAttribute(expected, index)),
    );

    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  it('rejects another vertex layout', () => {
    expect(() => parseModel(replaceText('"byteStride":16', '"byteStride":20'))).toThrow('VERTEX_LAYOUT');
  });

  it('rejects an unknown material', () => {
    expect(() => parseModel(replaceText('"matte"', '"satin"'))).toThrow('"satin"');
  });
});
