import { buildWallWithDoor, getBomLine, overridePrice } from '@test/builders/budgets';
import { buildDoor } from '@test/builders/projects';

import { splitLineBySize } from './bomLine';
import { getPriceList } from './priceList';

const project = {
  ...buildWallWithDoor(),
  openings: [buildDoor({ id: 'wide', offset: 2, width: 1.8 }), buildDoor({ offset: 0.5 })],
};

describe('a standard door and one of twice its width', () => {
  it('scales 60% of each estimate with the area', () => {
    const parts = splitLineBySize(project, getBomLine(project, 'door-hinged'));
    expect(parts.map((part) => part.total)).toEqual([280, 448]);
  });

  it('prices their line at the mean estimate', () => {
    expect(getBomLine(project, 'door-hinged')).toMatchObject({ quantity: 2, unitPrice: 364, total: 728 });
  });

  it('applies a typed price to both', () => {
    expect(getBomLine(overridePrice(project, 'door-hinged', 300), 'door-hinged').total).toBe(600);
  });

  it('lists the estimate of the standard size', () => {
    expect(getPriceList(project).find(({ itemId }) => itemId === 'door-hinged').displayPrice).toBe(280);
  });
});
