import { type Camera, Mesh, type Scene, type Texture, type WebGLRenderer } from 'three';

const TEXTURES_PER_STEP = 2;

/**
 * Links the shader programs and decodes the images of the visible meshes of `scene` in steps, because expo-gl
 * blocks JavaScript for each one.
 */
export class UploadQueue {
  private readonly pendingMeshes: Mesh[] = [];
  private readonly pendingTextures = new Set<Texture>();
  private readonly totalCount: number;

  constructor(
    private readonly renderer: WebGLRenderer,
    private readonly scene: Scene,
    private readonly camera: Camera,
  ) {
    scene.traverseVisible((node) => {
      if (!(node instanceof Mesh)) return;
      this.pendingMeshes.push(node);
      for (const texture of [node.material.map, node.material.normalMap])
        if (texture) this.pendingTextures.add(texture);
    });
    this.totalCount = this.getPendingCount();
  }

  /** Returns the completed fraction, from 0 to 1, or null if the renderer lacked nothing. */
  runStep(): number | null {
    const hasUploaded = this.uploadNextTextures();
    const hasCompiled = this.compileNextMesh();
    return hasUploaded || hasCompiled ? 1 - this.getPendingCount() / this.totalCount : null;
  }

  private getPendingCount(): number {
    return this.pendingMeshes.length + this.pendingTextures.size;
  }

  /** Returns false if the renderer has every texture. */
  private uploadNextTextures(): boolean {
    const { memory } = this.renderer.info;
    const previousCount = memory.textures;
    for (const texture of this.pendingTextures) {
      if (memory.textures >= previousCount + TEXTURES_PER_STEP) break;
      this.renderer.initTexture(texture);
      this.pendingTextures.delete(texture);
    }
    return memory.textures > previousCount;
  }

  /** Compiles the programs of the next mesh that lacks one. Returns false if no mesh does. */
  private compileNextMesh(): boolean {
    const programs = this.renderer.info.programs ?? [];
    const previousCount = programs.length;
    while (programs.length === previousCount) {
      const mesh = this.pendingMeshes.pop();
      if (!mesh) return false;
      this.renderer.compile(mesh, this.camera, this.scene);
    }
    // expo-gl only queues the compilation, until a call needs its result.
    for (const program of programs.slice(previousCount)) program.getUniforms();
    return true;
  }
}
