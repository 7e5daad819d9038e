import {
  addBox,
  addCylinder,
  addLathe,
  addLoft,
  createRectangle,
  FINISHES,
  getCellCenters,
  liftOutline,
  mirrorY,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Transform,
  type Vec2,
} from '../../../kit';
import { addBarHandle } from './cabinetFronts';
import { INDOOR_FINISHES } from './indoorFinishes';
import { addDecal, addKnobRow } from './panels';

/** Adds burners with pan supports in two rows, on a surface at `position`. */
export function addGasBurners(
  model: Model,
  options: Transform & { width: number; columnCount: number },
): void {
  const rowSpacing = 0.23;
  const supportLength = 0.2;
  withTransform(model, options, () => {
    for (const x of getCellCenters(options.columnCount, options.width)) {
      mirrorY(model, () =>
        withTransform(model, { position: [x, rowSpacing / 2, 0] }, () => {
          addCylinder(model, {
            radius: 0.07,
            topRadius: 0.04,
            height: 0.018,
            segments: 10,
            material: FINISHES.black,
          });
          for (const angle of [0, 90])
            addBox(model, {
              size: [supportLength, 0.012, 0.014],
              position: [0, 0, 0.016],
              rotation: [0, 0, angle],
              material: FINISHES.black,
            });
        }),
      );
    }
  });
}

export function addInductionHob(model: Model, options: Transform): void {
  const thickness = 0.007;
  const zones = [
    { x: -0.14, y: 0.11, radius: 0.075 },
    { x: 0.14, y: 0.1, radius: 0.1 },
    { x: -0.14, y: -0.1, radius: 0.1 },
    { x: 0.14, y: -0.12, radius: 0.075 },
  ];
  withTransform(model, options, () => {
    addBox(model, { size: [0.56, 0.49, thickness], material: FINISHES.darkGlass });
    for (const { x, y, radius } of zones)
      addLathe(model, {
        profile: [
          [radius, 0],
          [radius - 0.009, 0],
        ],
        position: [x, y, thickness + 0.002],
        material: FINISHES.steel,
      });
  });
}

/** Adds a glazed oven door that stands on `position`. */
export function addOvenDoor(
  model: Model,
  options: PartOptions & { size: Vec2; handleMaterial?: Finish },
): void {
  const { size, material, handleMaterial = FINISHES.chrome } = options;
  const [width, height] = size;
  const thickness = 0.03;
  withTransform(model, options, () => {
    addBox(model, { size: [width, thickness, height], bevel: 0.006, material });
    addDecal(model, {
      size: [0.78 * width, 0.56 * height],
      radius: 0.02,
      position: [0, -thickness / 2, 0.42 * height],
      material: FINISHES.darkGlass,
    });
    addBarHandle(model, {
      length: 0.8 * width,
      radius: 0.01,
      position: [0, -thickness / 2, height - 0.05],
      material: handleMaterial,
    });
  });
}

/** Adds the door and control panel of a built-in oven that stands on `position`. */
export function addOvenFront(model: Model, options: Transform & { height: number }): void {
  const width = 0.58;
  const panelHeight = 0.1;
  const doorHeight = options.height - panelHeight;
  withTransform(model, options, () => {
    addOvenDoor(model, { size: [width, doorHeight - 0.004], material: FINISHES.steel });
    addBox(model, {
      size: [width, 0.03, panelHeight],
      position: [0, 0, doorHeight],
      bevel: 0.004,
      material: FINISHES.darkGlass,
    });
    addKnobRow(model, {
      count: 2,
      width: 0.7,
      position: [0, -0.015, doorHeight + panelHeight / 2],
      material: FINISHES.chrome,
    });
    addDecal(model, {
      size: [0.12, 0.035],
      position: [0, -0.015, doorHeight + panelHeight / 2],
      material: INDOOR_FINISHES.display,
    });
  });
}

/** Adds a chimney hood whose back is at y = 0.25. */
export function addChimneyHood(model: Model, options: PartOptions & { width: number; height: number }): void {
  const { width, height, material } = options;
  const depth = 0.5;
  const lipHeight = 0.05;
  const canopyTop = 0.26;
  const flueSide = 0.24;
  const canopy = createRectangle({ size: [width, depth] });
  const flue = createRectangle({ size: [flueSide, flueSide], center: [0, (depth - flueSide) / 2] });
  withTransform(model, options, () => {
    addLoft(model, {
      sections: [
        liftOutline(canopy, 0),
        liftOutline(canopy, lipHeight),
        liftOutline(flue, canopyTop),
        liftOutline(flue, height),
      ],
      creaseAngle: 20,
      material,
    });
    addKnobRow(model, {
      count: 4,
      width: 0.16,
      radius: 0.008,
      position: [0, -depth / 2, lipHeight / 2],
      material: FINISHES.black,
    });
  });
}
