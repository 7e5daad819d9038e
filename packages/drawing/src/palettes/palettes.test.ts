import { LAYERS } from '@atrio/engine';

import { getFillColor, PALETTES } from './palettes';

describe('the CAD palette', () => {
  it('has a different color for each layer', () => {
    expect(new Set(Object.values(PALETTES.cad.layerColors)).size).toBe(LAYERS.length);
  });

  it('leaves a room floor black', () => {
    const floor = { type: 'polygon', layer: 'rooms', points: [], fill: { materialId: 'oak-boards' } };

    expect(getFillColor(floor, PALETTES.cad)).toBe('#000000');
  });
});
