import { openSettings } from "expo-linking";

/** Opens this app's page in the system's settings. Null where an app cannot do that. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
