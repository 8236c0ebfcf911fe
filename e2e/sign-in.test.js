import { OAuth2Server } from "oauth2-mock-server";
import { afterAll, describe, expect, test } from "vitest";
import {
  apiAs,
  button,
  byRole,
  choose,
  dialog,
  field,
  importPdf,
  newEmail,
  newUser,
  onboard,
  openApp,
  receipt,
  receiptPdf,
  see,
  signIn,
  tap,
  withServer,
} from "./support/index.js";

describe("with a sign-in code", () => {
  const server = withServer();

  test("1. New account onboarding", async () => {
    const { page } = await openApp(server);
    await see(page, /not tax advice/);
    await signIn(page, newEmail());
    await tap(page, /^Occupation/);
    await choose(dialog(page), /^Nurse/);

    expect(await button(page, "Continue").isDisabled()).toBe(true);
    await byRole(page, "checkbox", "I understand").click();
    await tap(page, "Continue");
    await byRole(page, "heading", "Home").waitFor();
  });

  test("onboarding asks what Other is, and checks a TFN before saving anything", async () => {
    const email = newEmail();
    const api = await apiAs(server, email);
    const { page } = await openApp(server);
    await signIn(page, email);
    await byRole(page, "checkbox", "I understand").click();
    await tap(page, "Continue");
    await see(page, "Choose your occupation.");

    await tap(page, /^Occupation/);
    await choose(dialog(page), /^Other/);
    await choose(page, "Contractor");
    await field(page, /^Tax file number/).fill("123456789");
    await tap(page, "Continue");
    await see(page, /fails the checksum/);
    await see(page, "Say what you do, in a few words.");

    await field(page, "What do you do?").fill("Dog groomer");
    await field(page, /^Tax file number/).fill("876 543-210");
    await tap(page, "Continue");
    await byRole(page, "heading", "Home").waitFor();
    expect(await api("GET", "/profile")).toMatchObject({
      occupationOther: "Dog groomer",
      employmentType: "contractor",
      tfnLast3: "210",
    });
  });

  test("a wrong code is refused beside its field", async () => {
    const { page } = await openApp(server);
    await field(page, "Email").fill("not an address");
    await field(page, "Sign-in code").fill("wrong");
    await tap(page, "Sign in");
    await see(page, /^Enter an email address/);

    await field(page, "Email").fill(newEmail());
    await tap(page, "Sign in");
    await byRole(page, "alert").filter({ hasText: /code/ }).waitFor();
  });

  test("an ended session names the receipts that wait, and sends them after the next sign-in", async () => {
    const { page, api, email } = await newUser(server);
    await page.route("**/api/documents", (route) =>
      route.fulfill({ status: 401, json: { error: { code: "signed_out", message: "Sign in again." } } }),
    );
    await importPdf(page, await receiptPdf(receipt()));
    await see(page, /^1 receipt is waiting/);

    await page.unrouteAll();
    await signIn(page, email);
    await expect.poll(async () => (await api("GET", "/documents")).documents[0]?.status).toBe("analysed");
  });
});

describe("with a provider", () => {
  const provider = new OAuth2Server();
  const server = withServer(async () => {
    await provider.issuer.keys.generate("RS256");
    await provider.start(0, "127.0.0.1");
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
    provider.service.on("beforeTokenSigning", ({ payload }) =>
      Object.assign(payload, { email: "pat@example.com", email_verified: true }),
    );
    return { OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: "tax-receipts" };
  });
  afterAll(() => provider.stop());

  test("the provider's button signs in with PKCE", async () => {
    const { page, context } = await openApp(server);
    const authorising = context.waitForEvent("request", (request) => request.url().includes("/authorize"));
    await tap(page, /^Continue with/);
    expect(new URL((await authorising).url()).searchParams.get("code_challenge_method")).toBe("S256");
    await onboard(page);
  });
});
