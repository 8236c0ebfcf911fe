jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("react-native-pdf", () => "Pdf");
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    // Not `subtle.digest`, which runs on another thread and so outlasts fake timers.
    digest: async (_, bytes) => Uint8Array.from(crypto.createHash("sha256").update(bytes).digest()).buffer,
  };
});
