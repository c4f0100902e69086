// The app's own adapters run for real. Only the native libraries beneath them are stood in for.
jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('./asyncStorage').AsyncStorage,
}));
jest.mock('expo-notifications', () => require('./notifications').library);
jest.mock('expo-task-manager', () => require('./notifications').taskManager);
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-print', () => require('./files').print);
jest.mock('expo-sharing', () => require('./files').sharing);
jest.mock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: require('./files').textSharing,
}));
jest.mock('expo-document-picker', () => require('./files').picker);
jest.mock('expo-localization', () => ({
  getCalendars: () => [
    { uses24hourClock: true, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  ],
  getLocales: () => [{ regionCode: 'GB' }],
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@expo/vector-icons/Feather', () => ({
  __esModule: true,
  default: Object.assign(() => null, { loadFont: async () => undefined }),
}));
// As in metro.config.js.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: jest.fn(() => false),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A phone has no Node Buffer, which this library takes as a sign of a complete TextDecoder.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const buffer = Object.getOwnPropertyDescriptor(global, 'Buffer');
  delete global.Buffer;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.defineProperty(global, 'Buffer', buffer);
  return library;
});

// The drawer library reads a deprecated export as it loads.
const { warn } = console;
console.warn = (message, ...rest) =>
  `${message}`.startsWith('InteractionManager') || warn(message, ...rest);
