// What a user does, found by role and accessible name.
import { codeFor, rememberCode } from "../../server/test/support/client.ts";

/** Screens further down the stack stay in the page, hidden. */
const shown = (locator) => locator.filter({ visible: true });

/** A string names the whole, and a regular expression a part. */
export const byRole = (scope, role, name) => shown(scope.getByRole(role, { name, exact: true }));
export const button = (scope, name) => byRole(scope, "button", name);
export const field = (scope, name) => byRole(scope, "textbox", name);
export const text = (scope, words) => shown(scope.getByText(words, { exact: true })).first();
export const dialog = (page) => page.getByRole("dialog");

export const see = (scope, words) => text(scope, words).waitFor();
export const tap = (scope, name) => button(scope, name).click();
export const choose = (scope, name) => byRole(scope, "radio", name).click();
export const openTab = (page, name) => byRole(page, "tab", name).click();

export async function signIn(page, email, code = codeFor(email)) {
  await field(page, "Email").fill(email);
  await field(page, "Sign-in code").fill(code);
  const isSignIn = (reply) => reply.url().endsWith("/auth/session") && reply.request().method() === "POST";
  const [reply] = await Promise.all([page.waitForResponse(isSignIn), tap(page, "Sign in")]);
  if (reply.ok()) await rememberCode(new URL(reply.url()).origin, await reply.json());
}

export async function onboard(page, { occupation = /^Trade/, tfn } = {}) {
  await tap(page, /^Occupation/);
  await choose(dialog(page), occupation);
  if (tfn) await field(page, /^Tax file number/).fill(tfn);
  await byRole(page, "checkbox", "I understand").click();
  await tap(page, "Continue");
  await byRole(page, "heading", "Home").waitFor();
}

/** From Home. Takes `{ name, mimeType, buffer }` or paths. */
export async function importFiles(page, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, /^Import PDF/)]);
  await chooser.setFiles(files);
}

export const importPdf = (page, buffer, name = "invoice.pdf") =>
  importFiles(page, { name, mimeType: "application/pdf", buffer });

/** From Home to the new document. */
export async function photograph(page) {
  await tap(page, "Capture");
  await tap(page, "Take photo");
  await tap(page, /^Save/);
}

/** The amount on Home's first card, like "$60.00". */
export const homeTotal = (page) => text(page.getByLabel("Total claimed"), /^\$/).textContent();
