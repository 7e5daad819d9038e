import {
  addBox,
  addCylinder,
  FINISHES,
  getCellCenters,
  withTransform,
  type Finish,
  type Model,
  type Transform,
  type Vec3,
} from '../../../kit';
import { getCyclicFinish, INDOOR_FINISHES } from './indoorFinishes';
import { addDecal } from './panels';

const FOOD_FINISHES = [FINISHES.mustard, FINISHES.red, FINISHES.cream, FINISHES.rust, FINISHES.teal];
const PACKAGE_SPACING = 0.13;

interface FoodPackage {
  height: number;
  material: Finish;
}

function addJar(model: Model, { height, material }: FoodPackage): void {
  const jar = { radius: 0.052, segments: 8 };
  addCylinder(model, { ...jar, height, material });
  addCylinder(model, { ...jar, height: 0.025, position: [0, 0, height], material: FINISHES.oak });
}

function addCarton(model: Model, { height, material }: FoodPackage): void {
  addBox(model, { size: [0.115, 0.1, height], material });
}

/** Adds a row of labeled jars and cartons along the front of a shelf space of `size`. */
export function addGroceries(model: Model, options: Transform & { size: Vec3 }): void {
  const [width, depth, height] = options.size;
  const firstIndex = Math.floor(model.random(0, FOOD_FINISHES.length));
  withTransform(model, options, () =>
    getCellCenters(Math.floor(width / PACKAGE_SPACING), width).forEach((x, column) => {
      const index = firstIndex + column;
      const material = getCyclicFinish(FOOD_FINISHES, index);
      withTransform(model, { position: [x, 0.04 - depth / 2, 0] }, () => {
        if (index % 3 === 0) addCarton(model, { height: 0.85 * height, material });
        else addJar(model, { height: model.random(0.45, 0.7) * height, material });
        addDecal(model, {
          size: [0.05, 0.05],
          position: [0, -0.05, 0.25 * height],
          material: INDOOR_FINISHES.paper,
        });
      });
    }),
  );
}
