import { addCylinder, addTube, withTransform, type Model, type PartOptions, type Vec2 } from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { createBentPath, createSidePath } from './outlines';
import { addFrame, addFrontDisc, addRail, createUprightRectangle } from './panels';

/** Adds a framed glass panel that stands on `position`. */
export function addGlassPanel(model: Model, options: PartOptions & { size: Vec2 }): void {
  addFrame(model, {
    ...options,
    outline: createUprightRectangle(...options.size),
    border: 0.022,
    depth: 0.024,
    panelMaterial: INDOOR_FINISHES.tintedGlass,
  });
}

/** Adds a riser from the height `bottom` with a mixer, a hand shower and a rain head that projects to the front. */
export function addShowerColumn(model: Model, options: PartOptions & { bottom: number }): void {
  const { bottom, material } = options;
  const mixerHeight = 1.05;
  const headHeight = 2.02;
  const reach = 0.36;
  withTransform(model, options, () => {
    // Riser
    addTube(model, {
      path: createBentPath(
        createSidePath([
          [0, bottom],
          [0, headHeight + 0.08],
          [-reach, headHeight + 0.08],
          [-reach, headHeight],
        ]),
        0.04,
      ),
      radius: 0.014,
      material,
    });
    // Rain head
    addCylinder(model, {
      radius: 0.125,
      topRadius: 0.1,
      height: 0.022,
      position: [0, -reach, headHeight - 0.015],
      material,
    });
    // Mixer
    addRail(model, { length: 0.28, radius: 0.026, position: [0, -0.015, mixerHeight], material });
    // Hose and hand shower
    addTube(model, {
      path: [
        [0.06, -0.02, mixerHeight],
        [0.1, -0.04, 0.78],
        [0.17, -0.04, 0.85],
        [0.05, -0.03, 1.45],
      ],
      radius: 0.008,
      segments: 4,
      subdivisions: 3,
      material,
    });
    addFrontDisc(model, {
      radius: 0.045,
      depth: 0.04,
      segments: 10,
      position: [0.045, -0.01, 1.48],
      material,
    });
  });
}
