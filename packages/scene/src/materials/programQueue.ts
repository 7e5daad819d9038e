import type { Camera, Object3D, Scene, WebGLRenderer } from 'three';

/** Compiles the shader programs of objects in `scene` in steps, because expo-gl blocks JavaScript for each one. */
export class ProgramQueue {
  private readonly pendingObjects: Object3D[] = [];

  constructor(
    private readonly scene: Scene,
    private readonly camera: Camera,
  ) {}

  addObjects(objects: Object3D[]): void {
    this.pendingObjects.push(...objects);
  }

  /** Compiles the programs of the next object that lacks one. Returns false if no object does. */
  compileNextObject(renderer: WebGLRenderer): boolean {
    const programs = renderer.info.programs ?? [];
    const previousCount = programs.length;
    while (programs.length === previousCount) {
      const object = this.pendingObjects.pop();
      if (!object) return false;
      renderer.compile(object, this.camera, this.scene);
    }
    // expo-gl only queues the compilation, until a call needs its result.
    for (const program of programs.slice(previousCount)) program.getUniforms();
    return true;
  }
}
