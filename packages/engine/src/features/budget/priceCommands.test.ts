import fc from 'fast-check';

import { buildWallWithDoor, getBomLine, overridePrice } from '@test/builders/budgets';
import { unwrapProject } from '@test/builders/projects';

import { resetAllPrices, resetPrice, setPrice } from './priceCommands';

const project = buildWallWithDoor();
const imperialProject = { ...project, unit: 'imperial' as const };

describe('setPrice', () => {
  it('takes precedence over the default price', () => {
    expect(getBomLine(overridePrice(project, 'brick', 50), 'brick')).toMatchObject({
      unitPrice: 50,
      total: 405.5,
      isOverridden: true,
    });
  });

  it('accepts zero', () => {
    expect(getBomLine(overridePrice(project, 'brick', 0), 'brick')).toMatchObject({
      displayPrice: 0,
      total: 0,
      isOverridden: true,
    });
  });

  it('replaces the previous override of the item', () => {
    const { priceOverrides } = overridePrice(overridePrice(project, 'brick', 50), 'brick', 60);
    expect(priceOverrides).toEqual([{ projectId: project.id, materialOrItemId: 'brick', unitPrice: 60 }]);
  });

  it('returns the same project for the current override', () => {
    const pricedProject = overridePrice(project, 'brick', 50);
    expect(overridePrice(pricedProject, 'brick', 50)).toBe(pricedProject);
  });

  it('keeps a price that equals the estimate when the exchange rate changes', () => {
    const euroProject = overridePrice({ ...project, currency: 'EUR', exchangeRate: 0.5 }, 'brick', 34);
    expect(getBomLine({ ...euroProject, exchangeRate: 0.9 }, 'brick').displayPrice).toBe(34);
  });

  it.each([-1, NaN, Infinity, 1e13])('rejects %p', (price) => {
    expect(setPrice(project, getBomLine(project, 'brick'), price)).toMatchObject({
      ok: false,
      error: { code: 'valueOutOfRange' },
    });
  });

  it('stores a price per ft² as a price per m²', () => {
    expect(overridePrice(imperialProject, 'brick', 5).priceOverrides[0].unitPrice).toBeCloseTo(53.8196, 4);
  });

  it('rounds a price per m² to cents when it is displayed per ft²', () => {
    expect(
      getBomLine({ ...overridePrice(project, 'brick', 50), unit: 'imperial' }, 'brick').displayPrice,
    ).toBe(4.65);
  });

  it('displays any imperial price of up to four decimals as it was typed', () => {
    const priceArbitrary = fc.nat().map((value) => value / 10_000);
    fc.assert(
      fc.property(priceArbitrary, fc.constantFrom('brick', 'paint-white'), (price, itemId) => {
        expect(getBomLine(overridePrice(imperialProject, itemId, price), itemId).displayPrice).toBe(price);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('price reset', () => {
  const pricedProject = overridePrice(overridePrice(project, 'brick', 50), 'door-hinged', 99);

  it('resetPrice removes only the override of itemId', () => {
    expect(unwrapProject(resetPrice(pricedProject, 'brick')).priceOverrides).toMatchObject([
      { materialOrItemId: 'door-hinged' },
    ]);
  });

  it('resetAllPrices removes every override', () => {
    expect(unwrapProject(resetAllPrices(pricedProject))).toEqual(project);
  });

  it('resetPrice returns the same project without an override', () => {
    expect(unwrapProject(resetPrice(project, 'brick'))).toBe(project);
  });

  it('resetAllPrices returns the same project without overrides', () => {
    expect(unwrapProject(resetAllPrices(project))).toBe(project);
  });
});
