/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// MapLibre's own JavaScript runs, over stand-ins for its native side.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const standInFor = name =>
    ({ ...require('./fakeNativeMap').mapModules, ...require('./fakeNativeLocation').locationModules })[name];
  return {
    ...registry,
    getEnforcing: name => (name.startsWith('MLRN') ? (standInFor(name) ?? {}) : registry.getEnforcing(name)),
  };
});

jest.mock(
  '../node_modules/@maplibre/maplibre-react-native/lib/commonjs/components/map/MapViewNativeComponent',
  () => require('./fakeNativeMap').NativeMapView,
);

jest.mock('../src/utils/i18n/deviceLocale', () => ({ deviceLocale: () => 'en-GB' }));

// The library's own JavaScript runs, over a stand-in for its native side.
jest.mock('../node_modules/react-native-keychain/lib/commonjs/NativeKeychainManager', () => {
  const items = new Map();
  return {
    getConstants: () => ({}),
    setGenericPasswordForOptions: async ({ service }, username, password) =>
      items.set(service, { username, password }),
    getGenericPasswordForOptions: async ({ service }) => items.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
  };
});

jest.mock('react-native-share', () => ({ open: jest.fn(require('./nativeFiles').share) }));

jest.mock('react-native-file-access', () => require('./nativeFiles').fileAccess);
