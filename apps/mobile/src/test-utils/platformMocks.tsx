// Only the platform is mocked. The store, the client and the navigators are the real ones.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-localization', () => {
  const { deviceSettings, useDeviceSettings } = jest.requireActual('./deviceSettings');
  return {
    useLocales: () => useDeviceSettings().tags.map((languageTag: string) => ({ languageTag })),
    getCalendars: () => [deviceSettings()],
    // As on Android, which reports no change of the calendar settings.
    useCalendars: () => jest.requireActual('react').useState([deviceSettings()])[0],
  };
});
jest.mock('react-native-reanimated', () => {
  const real = jest.requireActual('react-native-reanimated');
  // There is no native scroll view to observe.
  const useOffset = () => real.useSharedValue(0);
  return { __esModule: true, ...real, useScrollOffset: useOffset, useScrollViewOffset: useOffset };
});
// The joiners are not drawn, but a query would see them. language.flows.test.tsx has the real ones.
jest.mock('../components/keepTogether', () => ({
  keepTogether: (pieces: string[]) => ({ children: pieces.join('') }),
}));
