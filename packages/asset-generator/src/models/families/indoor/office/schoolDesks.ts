import {
  addBox,
  asPrimary,
  FINISHES,
  TRAITS,
  withTransform,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { addCantileverChair } from '../parts/chairs';
import { addBookStack } from '../parts/contents';
import { addTable } from '../parts/tables';

function buildSchoolDesk(model: Model): void {
  const width = 0.7;
  const depth = 0.5;
  const height = 0.72;
  addTable(model, {
    size: [width, depth, height],
    material: asPrimary(FINISHES.pine),
    cornerRadius: 0.03,
    legs: { shape: 'round', thickness: 0.032, material: FINISHES.green },
    legInset: 0.04,
  });
  addBox(model, {
    size: [width - 0.08, depth - 0.08, 0.012],
    position: [0, 0, height - 0.13],
    material: FINISHES.green,
  });
  addBookStack(model, { count: 1, position: [0.1, 0, height] });
  withTransform(model, { position: [0, depth / 2 + 0.14, 0] }, () =>
    addCantileverChair(model, asPrimary(FINISHES.pine)),
  );
}

export const schoolDesks: ModelFamily = {
  kind: 'school-desk',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'School desk', es: 'Pupitre' },
  keywords: ['classroom', 'aula', 'colegio'],
  variants: [
    {
      id: 'school-desk',
      name: { en: 'School desk', es: 'Pupitre con silla' },
      price: 150,
      build: buildSchoolDesk,
    },
  ],
};
