import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { FILE_REFUSALS, inspectFile } from "@tax-receipts/core";
import { createTransport } from "nodemailer";
import { readSettings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { typedPath } from "./typed-path";

const FROM = "operator@localhost";

function messageFor(filename: string, content: Buffer) {
  if (/\.eml$/i.test(filename)) return { raw: content };
  const inspected = inspectFile(content, content.length);
  if ("refusal" in inspected) throw new SetupError(FILE_REFUSALS[inspected.refusal]);
  return { subject: filename, attachments: [{ filename, content }] };
}

/** Delivers a file to this machine's own listener, as an outside mail server would. */
export async function sendMail(to: string, file: string): Promise<void> {
  const { HOST: host, SMTP_PORT: port } = readSettings();
  const path = typedPath(file);
  const content = await readFile(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot read ${path} (${code}).`);
  });
  const message = { from: FROM, to, envelope: { from: FROM, to }, ...messageFor(basename(path), content) };
  // The certificate names the public host, not this address.
  await createTransport({ host, port, ignoreTLS: true })
    .sendMail(message)
    .catch(({ response }: { response?: string }) => {
      throw new SetupError(
        response ? `Refused: ${response}` : `No mail server answers on ${host} port ${port}. Run npm start first.`,
      );
    });
  console.log(`Delivered to ${to}. Refresh the app to see it.`);
}
