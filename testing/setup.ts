import AsyncStorage from "@react-native-async-storage/async-storage";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// The router imports this for toolbars that Baton doesn't have, and it takes seconds to load.
jest.mock("@expo/ui/jetpack-compose", () => ({}), { virtual: true });

// React captures a stack for each element that it creates, and Jest makes those 100 frames deep.
Error.stackTraceLimit = 15;

// Nothing has a size under Jest. This is FlashList's own jestSetup, less a line that breaks in 2.0.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });

  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(62),
  };
});

beforeEach(() => AsyncStorage.clear());
