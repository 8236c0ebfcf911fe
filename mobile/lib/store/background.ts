import { useConnection } from "./connection";
import { sendNow } from "./documents";
import { start, useSession } from "./session";

/** Drains the one outbox that the screens use, opening it if need be, so that two can never run side by side. */
export async function sendInBackground() {
  useConnection.setState({ foreground: false });
  await start();
  if (useSession.getState().phase === "signedIn") await sendNow();
}
