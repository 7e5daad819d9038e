import { BUDGET_FORMAT, getBomLine, LOCATION_NAMES } from '@test/builders/budgets';
import { buildDoor, buildRectangleProject, unwrapProject } from '@test/builders/projects';
import { buildExistingFlat, removePartition } from '@test/builders/renovations';

import type { Project } from '../../model/schemas/projectSchema';
import { createQuoteRequestCsv } from './budgetCsv';
import { computeBudget } from './computeBudget';
import { setBomLineExcluded } from './exclusionCommands';
import { createQuoteRequest } from './quoteRequest';

const rectangle = buildRectangleProject();
const house = { ...rectangle, openings: [buildDoor()], rooms: [{ ...rectangle.rooms[0], name: '=Study' }] };

function createSections(project: Project) {
  return createQuoteRequest(project, computeBudget(project), BUDGET_FORMAT, LOCATION_NAMES);
}

describe('a request for quotes', () => {
  it('lists the work of a room by trade, with sizes and empty prices', () => {
    expect(createQuoteRequestCsv(createSections(house), BUDGET_FORMAT).split('\r\n').slice(0, 6)).toEqual([
      '\ufeffFloor,Room,Trade,Group,Item,Size,Quantity,Unit,Unit price (USD),Total (USD)',
      "floor-0,'=Study,Carpenter,Paint and finishes,Standard skirting,,12.30,m,,",
      "floor-0,'=Study,Carpenter,Floors,Oak boards,,10.64,m²,,",
      "floor-0,'=Study,Carpenter,Doors and windows,Hinged door,0.90 × 2.10 m,1.00,unit,,",
      "floor-0,'=Study,Painter,Paint and finishes,White paint,2 coats,35.91,m²,,", // 14 × 2.7 − 0.9 × 2.1
      "floor-0,'=Study,Painter,Ceilings,White paint,2 coats,10.64,m²,,",
    ]);
  });

  it('asks a builder for the demolition of a renovation', () => {
    const rows = createSections(buildExistingFlat(removePartition)).flatMap((section) => section.rows);
    expect(rows).toContainEqual(
      expect.objectContaining({ trade: 'Builder', item: 'Wall demolition', quantity: 8.91 }),
    );
  });

  it('omits a trade that the user takes on', () => {
    const project = unwrapProject(setBomLineExcluded(house, getBomLine(house, 'labor-painter'), true));
    const trades = createSections(project).flatMap(({ rows }) => rows.map((row) => row.trade));
    expect([...new Set(trades)]).toEqual(['Carpenter', 'Builder', 'Plumber', 'Electrician']);
  });
});
