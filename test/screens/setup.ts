import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-mmkv', () => jest.requireActual('../standIns/storage'));
jest.mock('expo-clipboard', () => jest.requireActual('../standIns/clipboard'));
jest.mock('expo-file-system', () => jest.requireActual('../standIns/files'));
jest.mock('expo-sharing', () => jest.requireActual('../standIns/files'));
jest.mock('expo-document-picker', () => jest.requireActual('../standIns/files'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics', () => {
  const felt = jest.fn(async () => {});
  return {
    ...jest.requireActual('expo-haptics'),
    selectionAsync: felt,
    impactAsync: felt,
    performAndroidHapticsAsync: felt,
  };
});
// Reanimated is an empty module in the app's bundles. Expo Router's test helpers load its mock.
jest.mock('react-native-reanimated/mock', () => ({}));
