import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";

// In a browser the provider returns to this app in a popup, which hands the result to the window that opened it.
maybeCompleteAuthSession();

export const returnAddress = () =>
  process.env.EXPO_OS === "web" ? `${location.origin}/sign-in` : "taxreceipts://sign-in";

/** Shows the provider's sign-in page. Resolves to the query that it sends back, or to null when the user backs out. */
export async function askProvider(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, returnAddress());
  return result.type === "success" ? result.url.replace(/^[^?]*\??|#.*/g, "") : null;
}
