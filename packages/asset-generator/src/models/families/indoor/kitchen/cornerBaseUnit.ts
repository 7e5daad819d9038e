import { addPrism, setSurfaceHeight, withTransform, type Model, type Vec2, type Vec3 } from '../../../kit';
import { addDoorFront, addDrawerFront, addFrontPanel, FRONT_THICKNESS } from '../parts/cabinetFronts';
import {
  KITCHEN_STYLES,
  PLINTH_HEIGHT,
  UNIT_DEPTH,
  WORKTOP_HEIGHT,
  WORKTOP_OVERHANG,
  WORKTOP_THICKNESS,
} from '../parts/kitchenUnits';

/** The length along each wall. The origin is the corner between the left and back walls. */
const WING_LENGTH = 0.9;
const CARCASS_TOP = WORKTOP_HEIGHT - WORKTOP_THICKNESS;
const CARCASS_HEIGHT = CARCASS_TOP - PLINTH_HEIGHT;
const { front, worktop } = KITCHEN_STYLES.standard;

function createLOutline({ length, depth }: { length: number; depth: number }): Vec2[] {
  return [
    [0, 0],
    [length, 0],
    [length, -depth],
    [depth, -depth],
    [depth, -length],
    [0, -length],
  ];
}

/** Adds the parts along the back wall, and their mirror image along the left wall. */
function repeatOnWings(model: Model, addParts: () => void): void {
  addParts();
  withTransform(model, { scale: [1, -1, 1], rotation: [0, 0, -90] }, addParts);
}

function addWingFronts(model: Model): void {
  const margin = 0.015;
  const width = WING_LENGTH - UNIT_DEPTH - 2 * margin;
  const drawerHeight = 0.16;
  const doorHeight = CARCASS_HEIGHT - drawerHeight - 2 * margin;
  const doorElevation = PLINTH_HEIGHT + margin + doorHeight / 2;
  const x = (WING_LENGTH + UNIT_DEPTH) / 2;
  const y = -UNIT_DEPTH - 0.002;
  addDrawerFront(model, {
    style: front,
    size: [width, drawerHeight],
    position: [x, y, CARCASS_TOP - drawerHeight / 2],
  });
  addDoorFront(model, {
    style: front,
    size: [width, doorHeight],
    position: [x, y, doorElevation],
    handleSide: 1,
    elevation: doorElevation,
  });
  const endPanelCenter: Vec3 = [
    WING_LENGTH - FRONT_THICKNESS / 2,
    -UNIT_DEPTH / 2,
    PLINTH_HEIGHT + CARCASS_HEIGHT / 2,
  ];
  withTransform(model, { position: endPanelCenter, rotation: [0, 0, 90] }, () =>
    addFrontPanel(model, front, [UNIT_DEPTH, CARCASS_HEIGHT]),
  );
}

export function buildCornerUnit(model: Model): void {
  addPrism(model, {
    outline: createLOutline({ length: WING_LENGTH, depth: UNIT_DEPTH - 0.04 }),
    height: PLINTH_HEIGHT,
    material: front.material,
  });
  addPrism(model, {
    outline: createLOutline({ length: WING_LENGTH - FRONT_THICKNESS, depth: UNIT_DEPTH }),
    height: CARCASS_HEIGHT,
    position: [0, 0, PLINTH_HEIGHT],
    material: front.material,
  });
  repeatOnWings(model, () => addWingFronts(model));
  addPrism(model, {
    outline: createLOutline({ length: WING_LENGTH, depth: UNIT_DEPTH + WORKTOP_OVERHANG }),
    height: WORKTOP_THICKNESS,
    position: [0, 0, CARCASS_TOP],
    material: worktop,
  });
  setSurfaceHeight(model, WORKTOP_HEIGHT);
}
