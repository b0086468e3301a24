// Stand-ins for the native modules whose default mocks return zeros, store nothing or do not exist.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);

jest.mock("expo-crypto", () => {
  const { randomFillSync } = require("node:crypto");
  return { ...jest.requireActual("expo-crypto"), getRandomValues: randomFillSync };
});

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key)
  };
});

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove: () => {} })
}));

jest.mock("react-native-modal-datetime-picker", () => "DateTimePickerModal");
