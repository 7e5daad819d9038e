import { Color, Uniform, Vector2, Vector3 } from 'three';

import { createNoiseTexture } from './noiseTexture';

/** The uniforms that all shaders of a scene share. Colors are linear. */
export class SceneUniforms {
  readonly noiseMap = new Uniform(createNoiseTexture());
  /** Seconds, for precipitation and water. */
  readonly time = new Uniform(0);

  readonly sunDirection = new Uniform(new Vector3());
  readonly zenithColor = new Uniform(new Color());
  readonly horizonColor = new Uniform(new Color());
  /** The glow around the sun. */
  readonly haloColor = new Uniform(new Color());
  readonly cloudColor = new Uniform(new Color());
  /** The color that the ground converges to at the horizon. */
  readonly fogColor = new Uniform(new Color());
  /** The distance at which fog starts and the distance over which it reaches 63%, in meters. */
  readonly fogRange = new Uniform(new Vector2());
  readonly overcastRatio = new Uniform(0);
  readonly starVisibility = new Uniform(0);

  readonly skyLight = new Uniform(new Color());
  readonly groundLight = new Uniform(new Color());
  readonly indoorDaylight = new Uniform(new Color());
  /** Scales direct sunlight inside rooms. */
  readonly indoorSunRatio = new Uniform(1);
  /** Black while the interior lights are off. */
  readonly lampLight = new Uniform(new Color());

  readonly snowRatio = new Uniform(0);
  readonly wetRatio = new Uniform(0);
  /** Grass and deciduous foliage blend towards these hues by their ratio, and keep their luminance. */
  readonly grassHue = new Uniform(new Color());
  readonly grassHueRatio = new Uniform(0);
  readonly foliageHues = new Uniform([new Color(), new Color()]);
  readonly foliageHueRatio = new Uniform(0);
  /** Replaces `foliageHueRatio` for foliage that is more red than green, such as blossom. */
  readonly blossomHueRatio = new Uniform(0);
}
