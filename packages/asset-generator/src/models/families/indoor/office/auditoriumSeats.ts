import {
  addBox,
  addRoundedBox,
  addSideProfile,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  smoothOutline,
  spaceEvenly,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addFrame, createUprightRectangle } from '../parts/panels';

function buildTheaterRow(model: Model): void {
  const seatCount = 4;
  const seatPitch = 0.58;
  const rowWidth = seatCount * seatPitch;
  for (const x of getCellCenters(seatCount, rowWidth)) {
    // Seat
    addRoundedBox(model, {
      size: [seatPitch - 0.07, 0.5, 0.14],
      position: [x, -0.06, 0.32],
      radius: 0.055,
      material: asPrimary(FINISHES.red),
    });
    // Back
    addRoundedBox(model, {
      size: [seatPitch - 0.05, 0.14, 0.7],
      position: [x, 0.2, 0.34],
      rotation: [-12, 0, 0],
      radius: 0.065,
      material: asPrimary(FINISHES.red),
    });
  }
  for (const x of spaceEvenly(seatCount + 1, -rowWidth / 2, rowWidth / 2)) {
    // Standard
    addSideProfile(model, {
      outline: [
        [-0.12, 0],
        [0.2, 0],
        [0.28, 0.6],
        [-0.22, 0.6],
      ],
      width: 0.07,
      position: [x, 0, 0],
      material: FINISHES.charcoal,
    });
    // Armrest
    addBox(model, {
      size: [0.085, 0.52, 0.035],
      position: [x, 0.02, 0.6],
      bevel: 0.012,
      material: FINISHES.teak,
    });
  }
}

function buildPew(model: Model): void {
  const length = 2.4;
  const endOutline: Vec2[] = [
    [-0.25, 0],
    [0.3, 0],
    ...smoothOutline(
      [
        [0.32, 0.9],
        [0.22, 0.98],
        [0.1, 0.72],
        [-0.18, 0.66],
        [-0.25, 0.55],
      ],
      3,
    ),
  ];
  // Ends
  mirrorX(model, () =>
    addSideProfile(model, {
      outline: endOutline,
      width: 0.06,
      bevel: 0.01,
      position: [length / 2, 0, 0],
      material: asPrimary(FINISHES.teak),
    }),
  );
  // Seat and cushion
  addBox(model, {
    size: [length, 0.44, 0.045],
    position: [0, -0.01, 0.4],
    bevel: 0.012,
    material: asPrimary(FINISHES.teak),
  });
  addRoundedBox(model, {
    size: [length - 0.08, 0.36, 0.04],
    position: [0, -0.04, 0.445],
    radius: 0.018,
    material: INDOOR_FINISHES.plum,
  });
  // Back panels
  withTransform(model, { position: [0, 0.19, 0.44], rotation: [-9, 0, 0] }, () => {
    for (const x of getCellCenters(4, length))
      addFrame(model, {
        outline: createUprightRectangle(length / 4, 0.46),
        border: 0.06,
        depth: 0.045,
        position: [x, 0, 0],
        material: asPrimary(FINISHES.teak),
        panelMaterial: asPrimary(FINISHES.teak),
      });
  });
}

export const auditoriumSeats: ModelFamily = {
  kind: 'auditorium-seat',
  category: 'office',
  traits: TRAITS.upholstery,
  name: { en: 'Row of seats', es: 'Fila de asientos' },
  keywords: ['theater', 'auditorium', 'hall', 'auditorio'],
  variants: [
    {
      id: 'theater-seats',
      name: { en: 'Theatre seats', es: 'Butacas de cine' },
      price: 1300,
      keywords: ['cinema', 'theatre', 'teatro'],
      build: buildTheaterRow,
    },
    {
      id: 'pew',
      name: { en: 'Pew', es: 'Banco de iglesia' },
      price: 780,
      keywords: ['church', 'bench', 'chapel', 'capilla'],
      build: buildPew,
    },
  ],
};
