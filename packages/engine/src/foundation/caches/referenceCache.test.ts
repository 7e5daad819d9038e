import { internArray, memoizeByFloor, memoizeByReference } from './referenceCache';

describe('memoizeByReference', () => {
  const createPair = memoizeByReference((source: object, label: string) => [source, label]);
  const source = {};

  it('returns the same result for the same arguments', () => {
    expect(createPair(source, 'a')).toBe(createPair(source, 'a'));
  });

  it('distinguishes primitive arguments', () => {
    expect(createPair(source, 'a')).not.toEqual(createPair(source, 'b'));
  });

  it('distinguishes equal objects', () => {
    expect(createPair({}, 'a')).not.toBe(createPair({}, 'a'));
  });
});

describe('memoizeByFloor', () => {
  const createPair = memoizeByFloor(
    (source: object, floorId: string) => [source, floorId],
    (_, floorId) => floorId,
  );
  const laterSources = Array.from({ length: 20 }, () => ({}));

  it('releases an entry after many later ones of its floor', () => {
    const source = {};
    const result = createPair(source, 'ground');
    laterSources.forEach((other) => createPair(other, 'ground'));
    expect(createPair(source, 'ground')).not.toBe(result);
  });

  it('keeps an entry that stays in use', () => {
    const source = {};
    const result = createPair(source, 'ground');
    laterSources.flatMap((other) => [other, source]).forEach((other) => createPair(other, 'ground'));
    expect(createPair(source, 'ground')).toBe(result);
  });

  it('keeps an entry while another floor changes', () => {
    const source = {};
    const result = createPair(source, 'ground');
    laterSources.forEach((other) => createPair(other, 'attic'));
    expect(createPair(source, 'ground')).toBe(result);
  });
});

describe('internArray', () => {
  const [first, second] = [{}, {}];

  it('returns one array for the same items', () => {
    expect(internArray([first, second])).toBe(internArray([first, second]));
  });

  it('distinguishes a prefix', () => {
    expect(internArray([first, second])).not.toBe(internArray([first]));
  });
});
