import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { serverOrigin } from "./server-origin";

/** Calls back when the device loses its network or joins one. Whether our server answers is another matter. */
export function watchNetwork(onChange: (connected: boolean) => void) {
  // Left alone, NetInfo tests the connection against a Google address.
  NetInfo.configure({ reachabilityUrl: `${serverOrigin}/api/health`, reachabilityShouldRun: () => false });
  let last: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    const network = isConnected === false ? "none" : type;
    if (network === "none" || (last && network !== last)) onChange(network !== "none");
    last = network;
  });
}

export function watchForeground(onChange: (foreground: boolean) => void) {
  AppState.addEventListener("change", (state) => state === "inactive" || onChange(state === "active"));
}
