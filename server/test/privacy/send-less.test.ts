import { describe, expect, onTestFinished, test } from "vitest";
import { useStandIn } from "../ai/use-stand-in";
import { compose } from "../inbox/mails";
import { addressOf, arrivals, deliver } from "../inbox/smtp";
import { addDocket, makePdf, receiptPdf, receiptRows } from "../reading/draw";
import { until } from "../support/client";
import { inDays, setClock } from "../support/clock";
import { freePort } from "../support/environment";
import { invoice } from "../support/invoices";
import { useServer } from "../support/server";

const standIn = await useStandIn();
const server = useServer(standIn.env);
const newUser = (options = {}) => server.newUser({ subscribed: true, ...options });

describe("the provider is not told who the user is", () => {
  const IDENTIFYING = /imogen|quarrier|wattle|yarraby|@/i;

  test("by an invoice", async () => {
    const [heading, ...rest] = receiptRows({ items: [["Fitting for Imogen", 4400]] });
    const customer = [["Bill to:"], ["Imogen Quarrier"], ["12 Wattle St"], ["Yarraby VIC 3999"], ["iq@home.example"]];
    const document = await (
      await newUser()
    ).analyse(await receiptPdf([heading, ...rest.slice(0, 3), ...customer, ...rest.slice(3)]));
    expect(document.rawText).toContain("Imogen Quarrier");
    expect(standIn.lastSent()).not.toMatch(IDENTIFYING);
    expect(standIn.lastSent()).toMatch(/Wombat Creek Hardware[^]*14\/08\/2025[^]*\$44\.00/);
  });

  test("by forwarded mail, or in chat", async () => {
    const user = await newUser({ email: "imogen.quarrier@example.test" });
    const address = await addressOf(user);
    const text = [
      "For my tax. Imogen",
      "---------- Forwarded message ---------",
      "From: Kestrel Clinical <orders@kestrel.example>",
      "Date: Thu, 14 Aug 2025 at 10:42",
      "Subject: Your receipt",
      `To: Imogen Quarrier <${user.email}>`,
      "",
      "Hi Imogen,",
      "Stethoscope $120.00",
      "Total $120.00",
      "Delivery address",
      "Imogen Quarrier",
      "12 Wattle St, Yarraby VIC 3999",
      `This was sent to ${user.email} and ${address}.`,
    ].join("\n");
    await deliver(
      server,
      address,
      compose({ from: `Imogen Quarrier <${user.email}>`, subject: "Fwd: Your receipt", text }),
    );
    await arrivals(user);
    expect(standIn.lastSent()).toContain("Stethoscope");
    await user.must("POST", "/chat", { text: `Mail from ${user.email} to ${address} is lost. Can I claim shoes?` });
    const sent = standIn.requests.map(({ body }) => body).join();
    expect([standIn.requests.length, IDENTIFYING.exec(sent), sent.includes(address.split("@")[0])]).toEqual([
      2,
      null,
      false,
    ]);
  });
});

test("a payslip stays here, and says that it holds a TFN", async () => {
  const payslip = [
    ["Numbat Health"],
    ["PAYSLIP"],
    ["Pay period 01/08/2025 to 14/08/2025"],
    ["Employee TFN 876 543 210"],
    ["Gross pay", "$3,000.00"],
    ["PAYG tax withheld", "$600.00"],
    ["Superannuation", "$360.00"],
    ["Net pay", "$2,400.00"],
  ];
  const document = await (await newUser()).analyse(await receiptPdf(payslip));
  expect(document).toMatchObject({ status: "analysed", kind: "payslip", holdsTfn: true, aiPayload: null });
  expect(standIn.requests).toEqual([]);
});

test("a TFN on one invoice of a PDF marks every document that holds that PDF", async () => {
  const user = await newUser();
  expect((await user.analyse(await invoice())).holdsTfn).toBe(false);
  const id = await user.upload(
    await makePdf((pdf) => {
      addDocket(pdf, [...receiptRows(), ["Invoice no: 4471"]]);
      const second = receiptRows({ merchant: "Ledger Lane Tax", date: "20/08/2025", items: [["Tax return", 16_500]] });
      addDocket(pdf, [...second, ["Invoice no: 9902"], ["Client TFN 876 543 210"]]);
    }),
  );
  await user.settled(id);
  const found = async () =>
    (await user.documents()).filter(({ pageRange }) => pageRange).map(({ holdsTfn }) => holdsTfn);
  await expect.poll(found, { timeout: 30_000 }).toEqual([true, true]);
});

describe("a provider that answers 429", () => {
  test("is waited for, and costs no attempt", async () => {
    standIn.behaviour = { fail: "rate-limit" };
    const user = await newUser();
    const id = await user.upload(await invoice());
    await until(() => standIn.requests.length > 3);
    standIn.behaviour = {};
    expect(await user.settled(id)).toMatchObject({ status: "analysed", errorCode: null });
  });

  test("for a whole day fails the document, with what was read", async () => {
    standIn.behaviour = { fail: "rate-limit" };
    const user = await newUser();
    const id = await user.upload(await invoice());
    await until(() => standIn.requests.length > 1);
    setClock(inDays(2));
    expect(await user.settled(id)).toMatchObject({ errorCode: "ai_unavailable", totalCents: 12_000 });
  });
});

test("what the AI saw is empty when the provider was never reached, and kept when it answered with an error", async () => {
  standIn.behaviour = { fail: "error" };
  const user = await newUser();
  expect((await user.analyse(await invoice())).aiPayload).toBe(standIn.lastSent());

  await server.restart({ AI_BASE_URL: `http://127.0.0.1:${await freePort()}/v1` });
  onTestFinished(() => server.restart());
  expect(await user.analyse(await invoice())).toMatchObject({ errorCode: "ai_unavailable", aiPayload: null });
});
