import type { Language } from '@atrio/catalog';

import { buildWallWithDoor, overridePrice } from '@test/builders/budgets';

import type { Project } from '../../model/schemas/projectSchema';
import type { RegionalFormat } from '../../foundation/units/numberFormat';
import { createBudgetCsv } from './budgetCsv';
import { computeBudget } from './computeBudget';

function createRecords(project: Project, language: Language = 'en', regionalFormat?: RegionalFormat) {
  const format = { unitSystem: project.unit, currency: project.currency, language, regionalFormat };
  return createBudgetCsv(computeBudget(project), project.name, format).split('\r\n').slice(0, -1);
}

describe('createBudgetCsv', () => {
  const project = overridePrice(buildWallWithDoor(), 'brick', 1000);

  it('writes a byte order mark, a header, the lines and the total', () => {
    expect(createRecords(project)).toEqual([
      '\ufeffGroup,Item,Quantity,Unit,Unit price (USD),Total (USD),Note,Details',
      'Walls,Brick,8.11,m²,1000.00,8110.00,Your price,0.20 m thick: 8.11 m²',
      'Paint and finishes,White paint,3.24,L,9.50,30.78,Estimate,16.22 m²',
      'Doors and windows,Hinged door,1.00,unit,280.00,280.00,Estimate,0.90 × 2.10 m: 1 unit',
      'Labour,Builder,9.73,h,50.00,486.50,Estimate,',
      'Labour,Painter,3.24,h,40.00,129.60,Estimate,',
      'Labour,Carpenter,3.00,h,50.00,150.00,Estimate,',
      '"Waste, contingency and tax",Waste,10.00,%,81.4078,814.08,Estimate,',
      '"Waste, contingency and tax",Contingency,10.00,%,100.0096,1000.10,Estimate,',
      '"Waste, contingency and tax",Tax,0.00,%,110.0106,0.00,Estimate,',
      'Total,Test,,,,11001.06,,',
    ]);
  });

  it('uses semicolons and decimal commas in Spanish', () => {
    expect(createRecords(project, 'es')[1]).toBe(
      'Muros;Ladrillo;8,11;m²;1000,00;8110,00;Tu precio;"0,20 m de grosor: 8,11 m²"',
    );
  });

  it('uses commas and decimal points in Spanish in Mexico', () => {
    expect(createRecords(project, 'es', { regionCode: 'MX', decimal: '.', group: ',' })[1]).toBe(
      'Muros,Ladrillo,8.11,m²,1000.00,8110.00,Tu precio,0.20 m de grosor: 8.11 m²',
    );
  });

  it('uses the units of an imperial project', () => {
    expect(createRecords({ ...buildWallWithDoor(), unit: 'imperial' })[1]).toBe(
      'Walls,Brick,87.30,ft²,6.32,551.74,Estimate,"7⅞"" thick: 87.30 ft²"',
    );
  });

  it('leaves the total of an excluded line empty', () => {
    expect(createRecords({ ...project, excludedBomKeys: ['walls'] })[1]).toBe(
      'Walls,Brick,8.11,m²,1000.00,,Left out,0.20 m thick: 8.11 m²',
    );
  });

  it('labels an unknown item without a price', () => {
    expect(createRecords(buildWallWithDoor({ materialId: '=1+1' }))[1]).toBe(
      'Walls,Unknown: =1+1,8.11,m²,,,No price,0.20 m thick: 8.11 m²',
    );
  });

  it.each(['=1+1', '+34 house', '-1 level', '@home', ' =1+1'])('keeps the name %p as text', (name) => {
    expect(createRecords({ ...project, name }).at(-1)).toBe(`Total,'${name},,,,11001.06,,`);
  });

  it('quotes a name with a delimiter or a quote', () => {
    expect(createRecords({ ...project, name: 'Lot 4, "Oaks"' }).at(-1)).toBe(
      'Total,"Lot 4, ""Oaks""",,,,11001.06,,',
    );
  });
});
