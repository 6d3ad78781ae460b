// Stand-ins for the native modules that the app talks to.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./phone').netInfo);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-local-authentication', () => jest.requireActual('./phone').localAuthentication);
jest.mock('expo-notifications', () => jest.requireActual('./phone').notifications);
jest.mock('expo-file-system', () => jest.requireActual('./phone-files').fileSystem);
jest.mock('expo-document-picker', () => jest.requireActual('./phone-files').documentPicker);
jest.mock('expo-sharing', () => jest.requireActual('./phone-files').sharing);
