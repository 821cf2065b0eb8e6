import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { randomUUID as mockRandomUuid } from 'node:crypto';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));

// The timers are fake, so this bounds the count of polls and not the real time.
configure({ asyncUtilTimeout: 2500 });
