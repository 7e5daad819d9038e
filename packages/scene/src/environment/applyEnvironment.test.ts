import { SceneUniforms } from '../materials/sceneUniforms';
import { applyEnvironment } from './applyEnvironment';
import { DEFAULT_ENVIRONMENT } from './environment';

it.each([
  { season: 'spring', expected: false },
  { season: 'autumn', expected: true },
] as const)('in $season recolors blossom: $expected', ({ season, expected }) => {
  const uniforms = new SceneUniforms();

  applyEnvironment(uniforms, { ...DEFAULT_ENVIRONMENT, season });

  expect(uniforms.blossomHueRatio.value > 0).toBe(expected);
});
