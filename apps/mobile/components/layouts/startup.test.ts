function mockForbiddenModule(moduleName: string) {
  throw new Error(`Start-up must not evaluate ${moduleName}`);
}

jest.mock('three', () => mockForbiddenModule('three'));
jest.mock('@/assets/models', () => mockForbiddenModule('the model index'));
jest.mock('@/assets/textures', () => mockForbiddenModule('the texture index'));
jest.mock('@/assets/thumbnails', () => mockForbiddenModule('the thumbnail index'));
jest.mock('@/assets/templates/garden-house.json', () => mockForbiddenModule('a template'));
// jest-expo does not mock the native parts of these packages.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-media-library', () => ({}));

// expo-router evaluates every layout at launch, and any other route when it is first displayed.
it.each([
  '@/lib/device/createDeviceServices',
  '@/components/layouts/AppProviders',
  '@/app/_layout',
  '@/app/project/[id]/_layout',
  '@/app/index',
])('loads %s without three.js, models, textures or templates', (modulePath) => {
  expect(() => jest.requireActual(modulePath)).not.toThrow();
});
