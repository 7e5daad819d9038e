import { BUDGET_FORMAT, getBomLine, LOCATION_NAMES } from '@test/builders/budgets';
import { buildDoor, buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildExistingFlat, buildFlatWithTwoDesigns, removePartition } from '@test/builders/renovations';

import { addObject, updateObject } from '../../commands/objects/objectCommands';
import type { Project } from '../../model/schemas/projectSchema';
import { captureExistingState } from '../designs/designCommands';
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

  it('asks a plumber to move a fixture, and names it', () => {
    const project = buildExistingFlat(
      (flat) => addObject(flat, { floorId: GROUND_FLOOR_ID, catalogId: 'toilet', x: 1, y: 1 }),
      captureExistingState,
      (flat) => updateObject(flat, flat.objects[0].id, { x: 2 }),
    );
    expect(createSections(project)[0].rows).toMatchObject([
      { trade: 'Plumber', item: 'Moving a fixture: Toilet' },
    ]);
  });

  it('gives the size of an opening to cut', () => {
    expect(createSections(buildFlatWithTwoDesigns()).flatMap(({ rows }) => rows)).toContainEqual(
      expect.objectContaining({ item: 'Cutting an opening', size: '0.90 × 2.10 m' }),
    );
  });

  it('keeps the demolition that the total still contains when the user builds the walls', () => {
    const flat = buildFlatWithTwoDesigns();
    const project = unwrapProject(setBomLineExcluded(flat, getBomLine(flat, 'labor-builder'), true));
    const rows = createSections(project).flatMap((section) => section.rows);
    expect(
      rows
        .filter(({ trade }) => trade === 'Builder')
        .map(({ item }) => item)
        .sort(),
    ).toEqual(['Cutting an opening', 'Flooring removal: Oak boards', 'Rubble disposal']);
  });

  it('omits a trade that the user takes on', () => {
    const project = unwrapProject(setBomLineExcluded(house, getBomLine(house, 'labor-painter'), true));
    const trades = createSections(project).flatMap(({ rows }) => rows.map((row) => row.trade));
    expect([...new Set(trades)]).toEqual(['Carpenter', 'Builder', 'Plumber', 'Electrician']);
  });
});
