import path from 'node:path';

const THREE_COMMONJS_ENTRY = path.join(__dirname, '../../../node_modules/three/build/three.cjs');

describe('a runtime without process.emitWarning', () => {
  const { emitWarning } = process;

  beforeEach(() => {
    jest.resetModules();
    process.emitWarning = undefined;
  });

  afterEach(() => {
    process.emitWarning = emitWarning;
  });

  it('fails to load three without the polyfills', () => {
    expect(() => jest.requireActual(THREE_COMMONJS_ENTRY)).toThrow('process.emitWarning is not a function');
  });

  it('loads three after the polyfills', () => {
    jest.requireActual('./polyfills');

    expect(jest.requireActual(THREE_COMMONJS_ENTRY).REVISION).toBe('186');
  });
});
