import { addRod, asPrimary, FINISHES, mirrorX, spaceEvenly } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { addGoal, addRugbyPosts, SOCCER_GOAL } from './parts/fieldEquipment';

const HANDBALL_GOAL: Vec3 = [3, 1, 2];

function buildHandballGoal(model: Model): void {
  const [width, , height] = HANDBALL_GOAL;
  const band = { radius: 0.064, material: FINISHES.red };
  const bandLength = 0.2;
  addGoal(model, HANDBALL_GOAL, asPrimary(FINISHES.white));
  mirrorX(model, () => {
    for (const z of spaceEvenly(5, bandLength, height - bandLength))
      addRod(model, { ...band, start: [width / 2, 0, z], end: [width / 2, 0, z + bandLength] });
    for (const x of spaceEvenly(4, 0.1, width / 2 - bandLength))
      addRod(model, { ...band, start: [x, 0, height], end: [x + bandLength, 0, height] });
  });
}

export const goals: ModelFamily = {
  kind: 'goal',
  category: 'sports',
  traits: TRAITS.solidObject,
  name: { en: 'Goals', es: 'Porterías' },
  keywords: ['football', 'net', 'arco', 'red'],
  variants: [
    {
      id: 'goal-soccer',
      name: { en: 'Soccer goal', es: 'Portería de fútbol' },
      price: 1900,
      build: (model) => addGoal(model, SOCCER_GOAL, asPrimary(FINISHES.white)),
    },
    {
      id: 'goal-handball',
      name: { en: 'Handball goal', es: 'Portería de balonmano' },
      price: 680,
      build: buildHandballGoal,
    },
    {
      id: 'goal-rugby',
      name: { en: 'Rugby posts', es: 'Postes de rugby' },
      price: 2800,
      build: (model) => addRugbyPosts(model, asPrimary(FINISHES.white)),
    },
  ],
};
