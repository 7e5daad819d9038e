import { clampValue } from '@atrio/engine';
import {
  addBox,
  addFrontProfile,
  addMesh,
  addSphere,
  addTube,
  createRectangle,
  FINISHES,
  getCellCenters,
  withTransform,
  type Finish,
  type Model,
  type PartOptions,
  type Vec2,
  type Vec3,
} from '../../../kit';
import { INDOOR_FINISHES } from './indoorFinishes';
import { createFrontPath } from './outlines';
import { addFrontDisc, addMirrorHighlights } from './panels';

export const FRONT_THICKNESS = 0.018;
const HANDLE_MARGIN = 0.045;
/** Darkens a framed panel towards its two top corners, where the frame shades it. */
const RECESSED_PANEL_BRIGHTNESS = [0.76, 0.76, 0.9, 0.9];

/** The height above the floor at which a door handle is most comfortable. */
const REACH_HEIGHT = 1.05;

export interface HandleStyle {
  shape: 'bar' | 'knob' | 'cup';
  material: Finish;
}

export interface FrontStyle {
  profile: 'flat' | 'shaker' | 'slatted' | 'louvered' | 'cane' | 'glass' | 'mirror';
  material: Finish;
  handle: HandleStyle;
}

/** Adds a bar handle on a front-facing surface, centered on `position`. */
export function addBarHandle(
  model: Model,
  options: PartOptions & { length: number; isVertical?: boolean; radius?: number },
): void {
  const { length, isVertical = false, radius = 0.007 } = options;
  const standoff = 4 * radius;
  const path: Vec3[] = [
    [-length / 2, 0, 0],
    [radius - length / 2, -standoff, 0],
    [length / 2 - radius, -standoff, 0],
    [length / 2, 0, 0],
  ];
  addTube(model, {
    ...options,
    path,
    radius,
    segments: 5,
    capped: false,
    rotation: [0, isVertical ? 90 : 0, 0],
  });
}

function addHandle(
  model: Model,
  { shape, material }: HandleStyle,
  placement: { position: Vec3; length: number; isVertical: boolean },
): void {
  const { position, isVertical } = placement;
  if (shape === 'bar') addBarHandle(model, { ...placement, material });
  else if (shape === 'cup' && !isVertical)
    addSphere(model, { radius: 0.02, scale: [2.4, 1.2, 0.9], segments: 6, position, material });
  else addFrontDisc(model, { radius: 0.016, depth: 0.025, position, material });
}

/** Adds a door or drawer panel centered on the origin, with its front face at y = -FRONT_THICKNESS / 2. */
export function addFrontPanel(model: Model, { profile, material }: FrontStyle, size: Vec2): void {
  const [width, height] = size;
  const framedPanels: Partial<Record<FrontStyle['profile'], Finish>> = {
    shaker: material,
    louvered: material,
    cane: INDOOR_FINISHES.cane,
    glass: FINISHES.glass,
    mirror: INDOOR_FINISHES.mirror,
  };
  const panelMaterial = framedPanels[profile];
  const border = Math.min(profile === 'mirror' ? 0.025 : 0.05, height / 5);
  if (panelMaterial) {
    const opening = createRectangle({ size: [width - 2 * border, height - 2 * border] });
    addFrontProfile(model, {
      outline: createRectangle({ size }),
      holes: [opening],
      depth: FRONT_THICKNESS,
      material,
    });
    addMesh(model, {
      vertices: createFrontPath(opening),
      faces: [[0, 1, 2, 3]],
      brightness: RECESSED_PANEL_BRIGHTNESS,
      material: panelMaterial,
    });
  } else {
    addBox(model, {
      size: [width, FRONT_THICKNESS, height],
      position: [0, 0, -height / 2],
      bevel: 0.003,
      material,
    });
  }

  if (profile === 'mirror') addMirrorHighlights(model, { size });
  if (profile === 'slatted') {
    for (const x of getCellCenters(Math.round(width / 0.05), width)) {
      addBox(model, {
        size: [0.028, 0.012, height],
        position: [x, -FRONT_THICKNESS / 2 - 0.004, -height / 2],
        material,
      });
    }
  }
  if (profile === 'louvered') {
    for (const z of getCellCenters(Math.round(height / 0.09), height - 2 * border)) {
      addBox(model, {
        size: [width - 2 * border, 0.006, 0.06],
        position: [0, -0.016, z - 0.03],
        rotation: [-16, 0, 0],
        material,
      });
    }
  }
}

interface FrontOptions {
  style: FrontStyle;
  size: Vec2;
  /** The center of the panel. */
  position: Vec3;
}

export function addDrawerFront(model: Model, { style, size, position }: FrontOptions): void {
  const [width, height] = size;
  const isFlat = style.profile === 'flat' || style.profile === 'slatted';
  const handlePosition: Vec3 = isFlat ? [0, -FRONT_THICKNESS / 2, Math.max(0, height / 2 - 0.1)] : [0, 0, 0];
  withTransform(model, { position }, () => {
    addFrontPanel(model, style, size);
    addHandle(model, style.handle, {
      position: handlePosition,
      length: Math.min(0.4 * width, 0.24),
      isVertical: false,
    });
  });
}

/** `handleSide` is -1 for left and 1 for right. `elevation` is the height of the door's center above the floor. */
export function addDoorFront(
  model: Model,
  options: FrontOptions & { handleSide: number; elevation: number },
): void {
  const { style, size, position, handleSide, elevation } = options;
  const [width, height] = size;
  const length = Math.min(0.25 * height, 0.3);
  const maxOffset = Math.max(0, (height - length) / 2 - HANDLE_MARGIN);
  const edgeDistance = style.profile === 'flat' || style.profile === 'slatted' ? HANDLE_MARGIN : 0.02;
  const handlePosition: Vec3 = [
    handleSide * (width / 2 - edgeDistance),
    -FRONT_THICKNESS / 2,
    clampValue(REACH_HEIGHT - elevation, -maxOffset, maxOffset),
  ];
  withTransform(model, { position }, () => {
    addFrontPanel(model, style, size);
    addHandle(model, style.handle, { position: handlePosition, length, isVertical: true });
  });
}
