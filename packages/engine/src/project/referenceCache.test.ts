import { internArray, memoizeByReference } from './referenceCache';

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

describe('internArray', () => {
  const [first, second] = [{}, {}];

  it('returns one array for the same items', () => {
    expect(internArray([first, second])).toBe(internArray([first, second]));
  });

  it('distinguishes a prefix', () => {
    expect(internArray([first, second])).not.toBe(internArray([first]));
  });
});
