import {
  addBox,
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addCantileverChair, addChairRing, addChairRows } from '../parts/chairs';
import { addLoopLegs, addStarBase } from '../parts/legs';
import { addTableTop } from '../parts/tables';

const HEIGHT = 0.74;

function buildRoundMeetingTable(model: Model): void {
  const tableRadius = 0.6;
  addStarBase(model, { radius: 0.42, height: HEIGHT - 0.03, material: FINISHES.steel, hasCasters: false });
  addTableTop(model, {
    outline: createCircle({ radius: tableRadius, segments: 32 }),
    height: HEIGHT,
    material: asPrimary(FINISHES.pine),
  });
  addChairRing(model, { tableRadius, count: 4 }, () => addCantileverChair(model, FINISHES.teal));
}

function buildBoardroomTable(model: Model): void {
  const tableSize: Vec2 = [3, 1.2];
  addLoopLegs(model, { span: [2.8, 0.8], height: HEIGHT - 0.04, thickness: 0.06, material: FINISHES.steel });
  addTableTop(model, {
    outline: createRectangle({ size: tableSize, radius: 0.18 }),
    height: HEIGHT,
    thickness: 0.04,
    material: asPrimary(FINISHES.teak),
  });
  addBox(model, { size: [0.7, 0.14, 0.004], position: [0, 0, HEIGHT], material: FINISHES.steel });
  addChairRows(model, { tableSize, count: 4 }, () => addCantileverChair(model, FINISHES.charcoal));
}

export const meetingTables: ModelFamily = {
  kind: 'meeting-table',
  category: 'office',
  traits: TRAITS.solidObject,
  name: { en: 'Meeting table', es: 'Mesa de reuniones' },
  keywords: ['conference', 'chairs', 'sala de juntas', 'sillas'],
  variants: [
    {
      id: 'meeting-table-round',
      name: { en: 'Round meeting table', es: 'Mesa de reuniones redonda' },
      price: 1100,
      build: buildRoundMeetingTable,
    },
    {
      id: 'meeting-table-boardroom',
      name: { en: 'Boardroom table', es: 'Mesa de juntas' },
      price: 3200,
      build: buildBoardroomTable,
    },
  ],
};
