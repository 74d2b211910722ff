/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  Checkpoint: 'Checkpoint',
  LocationManager: { requestPermissions: jest.fn(), addListener: jest.fn(), removeListener: jest.fn() },
}));

jest.mock('../src/utils/i18n/deviceLocale', () => ({ deviceLocale: () => 'en-GB' }));
