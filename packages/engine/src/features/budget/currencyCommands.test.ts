import { buildWallWithDoor, getBomLine, overridePrice } from '@test/builders/budgets';
import { unwrapProject } from '@test/builders/projects';

import { computeBudget } from './computeBudget';
import { getCurrenciesNeedingRate, setCurrency } from './currencyCommands';

const dollarProject = overridePrice(buildWallWithDoor(), 'brick', 50);
const euroProject = unwrapProject(setCurrency(dollarProject, 'EUR', { EUR: 0.9 }));
const projectWithoutRate = { ...dollarProject, currency: 'EUR' };

describe('setCurrency', () => {
  it('converts default prices', () => {
    expect(getBomLine(euroProject, 'door-hinged').unitPrice).toBe(252); // 280 × 0.9
  });

  it('converts overrides through the dollar', () => {
    const pesoProject = unwrapProject(setCurrency(euroProject, 'MXN', { MXN: 18 }));
    expect(getBomLine(pesoProject, 'brick').displayPrice).toBe(900); // 45 ÷ 0.9 × 18
  });

  describe('with a new rate for the same currency', () => {
    const project = unwrapProject(setCurrency(euroProject, 'EUR', { EUR: 0.5 }));

    it('keeps overrides', () => {
      expect(getBomLine(project, 'brick').displayPrice).toBe(45);
    });

    it('converts default prices', () => {
      expect(getBomLine(project, 'door-hinged').displayPrice).toBe(140);
    });
  });

  it('restores an override after a round trip', () => {
    const poundProject = unwrapProject(
      setCurrency(overridePrice(dollarProject, 'brick', 33.37), 'GBP', { GBP: 0.7863 }),
    );
    expect(getBomLine(unwrapProject(setCurrency(poundProject, 'USD')), 'brick').displayPrice).toBe(33.37);
  });

  it.each([dollarProject, euroProject])('returns the same project for its $currency rate', (project) => {
    expect(unwrapProject(setCurrency(project, project.currency, { EUR: 0.9 }))).toBe(project);
  });

  it.each([undefined, 0, -1, NaN, 1e300])('rejects the rate %p', (rate) => {
    expect(setCurrency(buildWallWithDoor(), 'EUR', { EUR: rate }).ok).toBe(false);
  });
});

describe('an imported project', () => {
  it('counts only its overrides if its currency has no rate', () => {
    // 8.11 × 50, plus 10% waste and 10% contingency. The paint, the door and three trades have no price.
    expect(computeBudget(projectWithoutRate)).toMatchObject({ total: 490.66, unpricedLineCount: 5 });
  });

  it('needs the missing rate to convert its overrides', () => {
    expect(getCurrenciesNeedingRate(projectWithoutRate, 'GBP')).toEqual(['EUR', 'GBP']);
  });

  it('rejects a new currency without the missing rate', () => {
    expect(setCurrency(projectWithoutRate, 'GBP', { GBP: 0.8 }).ok).toBe(false);
  });

  it('converts its overrides with the supplied rate', () => {
    const project = unwrapProject(setCurrency(projectWithoutRate, 'USD', { EUR: 0.8 }));
    expect(getBomLine(project, 'brick').displayPrice).toBe(62.5); // 50 ÷ 0.8
  });

  it('ignores exchangeRate if its currency is the dollar', () => {
    expect(getBomLine({ ...dollarProject, exchangeRate: 3 }, 'door-hinged').unitPrice).toBe(280);
  });
});

describe('a currency without cents', () => {
  const project = unwrapProject(setCurrency(dollarProject, 'CLP', { CLP: 943.27 }));

  it('has whole default prices', () => {
    expect(getBomLine(project, 'door-hinged').displayPrice).toBe(264_116); // 280 × 943.27 = 264,115.6
  });

  it('has whole converted overrides', () => {
    expect(getBomLine(project, 'brick').displayPrice).toBe(47_164); // 50 × 943.27 = 47,163.5
  });

  it('has whole line totals', () => {
    expect(getBomLine(project, 'brick').total).toBe(382_500); // 8.11 × 47,164 = 382,500.04
  });
});
