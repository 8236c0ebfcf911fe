import { exchangeCodeAsync, fetchDiscoveryAsync, loadAsync, makeRedirectUri } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";

// In a browser the provider returns to this app in a popup, which hands the result to the window that opened it.
maybeCompleteAuthSession();

/**
 * Gives a function that runs the provider's sign-in (authorisation code with PKCE) and resolves to its ID token, or to
 * null when the user backs out. The request is prepared ahead, as browsers open a popup only straight after a tap.
 */
export async function prepareProviderSignIn({ issuer, clientId }: { issuer: string; clientId: string }) {
  const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ""));
  const client = { clientId, redirectUri: makeRedirectUri({ path: "sign-in" }) };
  const request = await loadAsync({ ...client, scopes: ["openid", "email"] }, discovery);

  return async function askProvider(): Promise<string | null> {
    const result = await request.promptAsync(discovery);
    if (result.type === "error") throw new Error("The provider refused");
    if (result.type !== "success") return null;
    const extraParams = { code_verifier: request.codeVerifier ?? "" };
    const { idToken } = await exchangeCodeAsync({ ...client, code: result.params.code ?? "", extraParams }, discovery);
    if (!idToken) throw new Error("The provider gave no ID token");
    return idToken;
  };
}
