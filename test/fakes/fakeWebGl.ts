import { WebGLRenderer } from 'three';

const SAMPLER_2D_TYPE = 0x8b5e;
const CAPABILITY_LIMIT = 4096;
const RESOURCE_METHOD_PATTERN = /^(create|delete)(Buffer|Texture|Framebuffer|Renderbuffer)$/;

interface Shader {
  source: string;
}

interface Program {
  shaders: Shader[];
}

function getSamplerNames(program: Program): string[] {
  const source = program.shaders.map((shader) => shader.source).join('\n');
  return [...new Set([...source.matchAll(/uniform u?sampler2D (\w+);/g)].map((match) => match[1]))];
}

/** Programs report only their samplers, which is enough to make three upload every texture. */
const QUERY_METHODS = {
  getContextAttributes: () => ({}),
  getExtension: () => null,
  getParameter: (name: string) => (name === 'VERSION' ? 'WebGL 2.0' : CAPABILITY_LIMIT),
  getShaderPrecisionFormat: () => ({ precision: 1 }),
  createProgram: () => ({ shaders: [] }),
  shaderSource: (shader: Shader, source: string) => Object.assign(shader, { source }),
  attachShader: (program: Program, shader: Shader) => program.shaders.push(shader),
  getProgramParameter: (program: Program, name: string) =>
    name === 'ACTIVE_UNIFORMS' ? getSamplerNames(program).length : 0,
  getActiveUniform: (program: Program, index: number) => ({
    name: getSamplerNames(program)[index],
    type: SAMPLER_2D_TYPE,
  }),
};

/** Returns a real three.js renderer on a context that draws nothing, with the GPU objects that exist in it. */
export function createFakeRenderer() {
  const gpuObjects = new Set<object>();

  function createMember(name: string) {
    if (name === name.toUpperCase()) return name;
    const [, action, type] = RESOURCE_METHOD_PATTERN.exec(name) ?? [];
    return (argument: object) => {
      const result = { type };
      if (action === 'create') gpuObjects.add(result);
      if (action === 'delete') gpuObjects.delete(argument);
      return result;
    };
  }

  const context = new Proxy<Record<string, unknown>>(
    { ...QUERY_METHODS },
    { get: (members, name: string) => (members[name] ??= createMember(name)) },
  );
  const canvas = { width: 390, height: 844, getContext: () => context, addEventListener() {} };
  const renderer = new WebGLRenderer({ canvas: canvas as unknown as HTMLCanvasElement });
  renderer.debug.checkShaderErrors = false;
  return { renderer, gpuObjects };
}
