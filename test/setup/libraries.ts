import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// Sheets and lists render from native layout measurements, which Jest does not make.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('./fake-bottom-sheet-modal').FakeBottomSheetModal,
  BottomSheetModalProvider: require('@gorhom/portal').PortalProvider,
}));
jest.mock('@legendapp/list/react-native', () => ({ LegendList: require('react-native').FlatList }));

// Testing Library recognises only the iOS host component as a switch.
jest.mock('react-native/Libraries/Components/Switch/Switch', () => ({
  __esModule: true,
  default: (props: object) =>
    require('react/jsx-runtime').jsx('RCTSwitch', { role: 'switch', ...props }),
}));

// On Android an icon is a hidden glyph, which Testing Library would count in accessible names.
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

setUpTests();
