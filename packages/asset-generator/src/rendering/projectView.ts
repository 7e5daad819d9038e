import type { Project } from '@atrio/engine';
import type { CameraPose, DisplayOptions, Environment, FramingOptions } from '@atrio/scene';

/** Describes one rendered image of a project. */
export interface ProjectView {
  project: Project;
  /** Image size in pixels. */
  width: number;
  height: number;
  /** Without a `pose`, the camera frames the building with `framing`. */
  pose?: CameraPose;
  framing?: Partial<FramingOptions>;
  display?: Partial<DisplayOptions>;
  environment?: Partial<Environment>;
  /** Makes the backdrop of a single-floor view transparent. */
  isTransparent?: boolean;
}
