import { createTransport } from "nodemailer";
import { isSettled, until } from "../support/client";

export const transportTo = (server, options = {}) =>
  createTransport({ host: "127.0.0.1", port: server.smtpPort, ...options });

/** Delivers over real SMTP, and gives the code that ended the exchange. */
export async function deliver(server, to, raw, transport = transportTo(server)) {
  const envelope = { from: "sender@home.example", to };
  const { response } = await transport.sendMail({ envelope, raw: await raw }).catch((error) => error);
  return parseInt(response);
}

export const addressOf = async (user) => (await user.must("GET", "/inbox")).address;

/** Waits until all of the user's mail is unpacked and its documents are read. */
export async function arrivals(user) {
  const mail = await until(async () => {
    const page = await user.must("GET", "/inbox/mail");
    return page.mail.every(({ status }) => status !== "waiting") && page.mail;
  });
  const documents = await until(() => user.documents().then((all) => all.every(isSettled) && all));
  return { mail, documents };
}
