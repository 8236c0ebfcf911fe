import { readSettings } from "../config/settings";
import { type RunningServer, startServer } from "../server";
import { invitationCode } from "../services/accounts/local-sign-in";
import { warmUp } from "../services/reading/warm-up";

function greeting({ context, port, smtpPort }: RunningServer): string {
  const { HOST, DATA_DIR, DATABASE_URL, OIDC_ISSUER, SIGN_IN_CODE } = context.settings;
  const host = HOST.includes(":") ? `[${HOST}]` : HOST;
  const code = SIGN_IN_CODE ? "as set in SIGN_IN_CODE" : invitationCode(context);
  return [
    "Tax Receipt Assistant is ready.",
    port && `  Open          http://${host}:${port}`,
    port && !OIDC_ISSUER && `  Sign-in code  ${code} (an invitation: it makes new accounts only)`,
    smtpPort && `  Mail          ${host}:${smtpPort}`,
    !DATABASE_URL && `  Data          ${DATA_DIR}`,
  ]
    .filter(Boolean)
    .join("\n");
}

export async function serve(): Promise<void> {
  const server = await startServer(readSettings());
  let stopping: Promise<void> | undefined;
  // Ctrl+C under npm arrives twice, and the second must not cut the first short.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit())));
  }
  console.log(greeting(server));

  const { settings, reader, log } = server.context;
  if (settings.ROLES.includes("worker")) warmUp(reader).catch((error) => log.warn("warm-up failed", { error }));
}
