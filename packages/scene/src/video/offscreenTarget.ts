import { WebGLRenderTarget, type WebGLRenderer } from 'three';

import type { FrameView } from '../display/frameView';
import type { ProjectScene } from '../project-scene/projectScene';

/** In pixels. */
export interface FrameSize {
  width: number;
  height: number;
}

/** An sRGB image in `framebuffer`, valid until the next frame is rendered. */
export interface RenderedFrame extends FrameSize {
  context: WebGLRenderingContext | WebGL2RenderingContext;
  framebuffer: WebGLFramebuffer;
}

/** Renders video frames and covers at a size that is independent of the screen. */
export class OffscreenTarget {
  readonly aspect: number;
  private readonly target: WebGLRenderTarget;

  constructor(private readonly size: FrameSize) {
    this.aspect = size.width / size.height;
    this.target = new WebGLRenderTarget(size.width, size.height, { stencilBuffer: true });
  }

  renderFrame(
    renderer: WebGLRenderer,
    scene: ProjectScene,
    { pose, time }: Pick<FrameView, 'pose' | 'time'>,
  ): RenderedFrame {
    renderer.setRenderTarget(this.target);
    try {
      scene.renderFrame(renderer, { pose, time, aspect: this.aspect });
    } finally {
      renderer.setRenderTarget(null);
    }
    // expo-gl needs the framebuffer for a snapshot and cannot report FRAMEBUFFER_BINDING.
    const properties = renderer.properties.get(this.target) as { __webglFramebuffer: WebGLFramebuffer };
    return { ...this.size, context: renderer.getContext(), framebuffer: properties.__webglFramebuffer };
  }

  dispose(): void {
    this.target.dispose();
  }
}
