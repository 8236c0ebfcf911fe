import { afterAll, describe, expect, test } from "vitest";
import { freePort } from "../server/test/support/environment.ts";
import { PUBLIC_CLIENT, SECRET_CLIENT, startProvider } from "../server/test/support/oidc-provider.ts";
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

  test("onboarding shows the personal code, and forgets a cleared TFN and a hidden Other", async () => {
    const email = newEmail();
    const { page } = await openApp(server);
    await signIn(page, email);
    const api = await apiAs(server, email);
    await see(page, (await api("GET", "/auth/code")).code);

    await tap(page, /^Occupation/);
    await choose(dialog(page), /^Other/);
    await field(page, "What do you do?").fill("Dog groomer ".repeat(20));
    await tap(page, /^Occupation/);
    await choose(dialog(page), /^Nurse/);
    await field(page, /^Tax file number/).fill("876 543 210");
    await byRole(page, "checkbox", "I understand").click();
    await page.route("**/api/profile", (route) => route.abort());
    await tap(page, "Continue");
    await see(page, /offline/);

    await page.unrouteAll();
    await field(page, /^Tax file number/).fill("");
    await tap(page, "Continue");
    await byRole(page, "heading", "Home").waitFor();
    expect(await api("GET", "/profile")).toMatchObject({ occupation: "nurse", tfnLast3: null });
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

describe.each([
  ["a public client", PUBLIC_CLIENT],
  ["a client with a secret", SECRET_CLIENT],
])("with a provider and %s", (_, client) => {
  let provider;
  const server = withServer(async () => {
    const PORT = String(await freePort());
    provider = await startProvider(`http://127.0.0.1:${PORT}`);
    return { PORT, OIDC_ISSUER: provider.issuer, ...client };
  });
  afterAll(() => provider.stop());

  test("its button signs in", async () => {
    const { page } = await openApp(server);
    await tap(page, /^Continue with/);
    await onboard(page);
    await tap(page, "Settings");
    await see(page, "pat@example.test");
  });

  test("the app says when it is down", async () => {
    provider.stop();
    const { page } = await openApp(server);
    await see(page, /sign-in provider is unavailable/);
  });
});
