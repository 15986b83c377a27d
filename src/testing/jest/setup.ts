import 'react-native-gesture-handler/jestSetup';

import { View } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// Without real sizes, FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(640),
    measureFirstChildLayout: size(0),
    measureItemLayout: size(132),
  };
});

// A drop-down shows no options until it has been measured.
View.prototype.measureInWindow = (done) => done(0, 100, 300, 48);

// react-native-modal and draggable-flatlist set off this one warning. Every other gets through.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...rest);
};
