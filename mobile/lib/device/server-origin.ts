import Constants from "expo-constants";

const DEFAULT_PORT = 4870;

// In development the server runs on the machine that Metro does.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

export const serverOrigin =
  process.env.EXPO_PUBLIC_API_URL?.trim().replace(/(\/api)?\/?$/, "") ||
  (process.env.EXPO_OS === "web" && !__DEV__ ? location.origin : `http://${metroHost}:${DEFAULT_PORT}`);
