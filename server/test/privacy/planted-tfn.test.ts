import { MASK } from "@tax-receipts/core";
import { expect, test } from "vitest";
import { useStandIn } from "../ai/use-stand-in";
import { compose } from "../inbox/mails";
import { addressOf, arrivals, deliver } from "../inbox/smtp";
import { receiptPdf, receiptRows, receiptScan } from "../reading/draw";
import { useServer } from "../support/server";

const standIn = await useStandIn();
const server = useServer(standIn.env);

const TFN = "876 543 210";
/** Six of its digits in a row, with or without separators. Ids and hashes hold such digits by chance. */
const readable = (text) => text.replace(/[\da-f-]{32,}|\.\d{6}\b/g, "").match(/876\W*543|543\W*210/g);

const rows = [
  ...receiptRows({
    merchant: `Wombat Tax ${TFN}`,
    items: [[`Return for ${TFN}`, "87.45"]],
  }),
  ["Invoice number: 876543210"],
  [`Client TFN ${TFN}`],
];

test("a TFN planted in every kind of text reaches no provider, table, job or log", async () => {
  const user = await server.newUser({ subscribed: true, occupation: "other", occupationOther: `Florist ${TFN}` });
  await user.must("PUT", "/tfn", { tfn: TFN });

  const pdf = await receiptPdf(rows);
  const scanned = await user.analyse(await receiptScan(rows), { fileName: `TFN ${TFN}.png` });
  expect(scanned).toMatchObject({ status: "analysed", fileName: `TFN ${MASK}.png` });
  expect(scanned.rawText).toContain(`TFN ${MASK}`);
  expect(scanned.aiPayload).toBe(standIn.lastSent());
  await user.must("PATCH", `/documents/${scanned.id}`, { merchant: `Wombat ${TFN}` });

  const attachments = [
    { filename: `${TFN}.pdf`, content: pdf },
    { filename: `${TFN}.zip`, content: "not a receipt" },
  ];
  const address = await addressOf(user);
  const from = `"Client ${TFN}" <876543210@home.example>`;
  await deliver(server, address, compose({ from, subject: `Receipt ${TFN}`, messageId: "<876543210@x>", attachments }));
  await deliver(server, address, compose({ subject: `Fee ${TFN}`, text: `Client ${TFN}\nTotal $165.00` }));
  expect((await arrivals(user)).documents).toHaveLength(3);

  for (const text of [`My TFN is ${TFN}`, "876", "543", "210"]) await user.must("POST", "/chat", { text });

  // Failures write to the log, and a provider may echo what it likes.
  standIn.behaviour = { reply: `Your TFN is ${TFN}` };
  await user.must("POST", "/chat", { text: "What is my TFN?" });
  expect(await user.analyse(pdf)).toMatchObject({ status: "failed", errorCode: "ai_malformed" });
  await user.call("GET", "/documents/876543210?since=876543210");
  await user.call("PUT", "/profile", { occupation: TFN });

  const tables = await server.dumpTables();
  expect(Object.keys(tables)).toEqual(expect.arrayContaining(["public.chat_messages", "pgboss.job"]));
  const places = { ...tables, log: server.logLines.join(""), provider: JSON.stringify(standIn.requests) };
  expect(Object.keys(places).filter((place) => readable(places[place]))).toEqual([]);
  expect(standIn.requests).toHaveLength(9);
});
