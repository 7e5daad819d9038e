import type { Material, WebGLProgramParametersWithUniforms } from 'three';

export function insertBefore(source: string, chunkName: string, code: string): string {
  const directive = `#include <${chunkName}>`;
  if (!source.includes(directive)) throw new RangeError(`The shader has no chunk named "${chunkName}"`);
  return source.replace(directive, `${code}\n${directive}`);
}

/**
 * Runs `extendShader` after the earlier extensions of `material`. `extensionName` distinguishes the program in
 * three's cache, whose default key is the source text of a function, which Hermes does not keep.
 */
export function addShaderExtension(
  material: Material,
  extensionName: string,
  extendShader: (shader: WebGLProgramParametersWithUniforms) => void,
): void {
  const runEarlierExtensions = material.onBeforeCompile;
  const cacheKey = `${material.customProgramCacheKey()}/${extensionName}`;
  material.customProgramCacheKey = () => cacheKey;
  material.onBeforeCompile = (shader, renderer) => {
    runEarlierExtensions(shader, renderer);
    extendShader(shader);
  };
}

/**
 * Makes `material` write sRGB to every target. three encodes only for the screen, so a video frame or a cover
 * would otherwise compile a second program for each material.
 */
export function addSrgbOutput<Type extends Material>(material: Type): Type {
  addShaderExtension(material, 'srgb', (shader) => {
    shader.fragmentShader = insertBefore(
      shader.fragmentShader,
      'colorspace_fragment',
      'gl_FragColor = sRGBTransferOETF(gl_FragColor);',
    );
  });
  return material;
}
