import { FIXTURE_APPEARANCES } from './fixtureAppearances';
import { getAppearance, materials } from './materials';

describe('materials', () => {
  it('contains at least 80 materials', () => {
    expect(materials.length).toBeGreaterThanOrEqual(80);
  });

  it('has unique ids', () => {
    expect(new Set(materials.map((material) => material.id)).size).toBe(materials.length);
  });

  it.each(['en', 'es'])('has unique names in language %s', (language) => {
    expect(new Set(materials.map((material) => material.name[language])).size).toBe(materials.length);
  });

  it.each([
    'brick',
    'stone',
    'concrete',
    'timber',
    'marble',
    'granite',
    'tile',
    'roofing',
    'plaster',
    'paint',
    'ground',
  ])('has at least four materials in category %s', (category) => {
    expect(materials.filter((material) => material.category === category).length).toBeGreaterThanOrEqual(4);
  });

  it('returns the placeholder appearance for an unknown id', () => {
    expect(getAppearance('__proto__')).toBe(FIXTURE_APPEARANCES.placeholder);
  });
});
