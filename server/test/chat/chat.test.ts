import { randomUUID } from "node:crypto";
import { chatReplySchema, formatMoney, fySpan, MASK, sydneyDate } from "@tax-receipts/core";
import { describe, expect, test } from "vitest";
import { useStandIn } from "../ai/use-stand-in";
import { receiptPdf } from "../reading/draw";
import { thisFy } from "../support/client";
import { useServer } from "../support/server";

const standIn = await useStandIn();

const ask = (user, text) => user.must("POST", "/chat", { text });
const answerTo = async (user, text) => (await ask(user, text)).message.text;
const historyOf = async (user) => (await user.must("GET", "/chat")).messages;

describe("with no provider", () => {
  const server = useServer();

  test("a question and its answer join the asker's history, and nobody else's", async () => {
    const user = await server.newUser();
    const first = chatReplySchema.parse(await ask(user, "Can I claim my scrubs?"));
    const second = await ask(user, "Who painted the Mona Lisa?");
    expect(first.message.sources[0].url).toContain("ato.gov.au");
    expect(second.message).toMatchObject({ text: expect.stringContaining("I don't know"), sources: [] });
    expect(await historyOf(user)).toEqual([first.question, first.message, second.question, second.message]);
    expect(await historyOf(await server.newUser())).toEqual([]);
  });

  test("answers follow the user's occupation, and a follow-up keeps its subject", async () => {
    const user = await server.newUser({ occupation: "other", occupationOther: "Electrician" });
    expect(await answerTo(user, "What can I claim?")).toMatch(/tools/i);
    await ask(user, "What is the cents per km rate for 2025-26?");
    expect(await answerTo(user, "and 2022-23?")).toContain("78 cents");
  });

  test("the total comes from accepted deductions, and a locked year's is withheld", async () => {
    const user = await server.newUser();
    const { id } = await user.analyse(await receiptPdf());
    const claim = { id: randomUUID(), documentId: id, category: "D5", workUsePct: 50, userDecision: "accepted" };
    await user.must("PATCH", `/documents/${id}`, { docDate: "2022-08-14", totalCents: 12000 });
    await user.must("PUT", `/deductions/${claim.id}`, { ...claim, basis: { kind: "amount", cents: 12000 } });

    expect(await answerTo(user, "How much have I claimed?")).toContain(`$0.00 for ${fySpan(thisFy())}`);
    expect(await answerTo(user, "How much did I claim in 2022-23?")).toMatch(/^[^$]*need the subscription/);
    await user.must("POST", "/entitlement/purchase");
    expect(await answerTo(user, "How much did I claim in 2022-23?")).toMatch(/\$60\.00 for 2022–23.*\nD5 /);
  });

  test("a question sent again under its id is stored once, and the id is no use to anyone else", async () => {
    const user = await server.newUser();
    const question = { id: randomUUID(), text: "Can I claim my commute?" };
    const send = () => user.must("POST", "/chat", question);
    const [first, racing] = await Promise.all([send(), send()]);
    expect([racing, await send()]).toEqual([first, first]);
    expect(await historyOf(user)).toMatchObject([{ id: question.id, verdict: null }, { verdict: "no" }]);
    expect((await (await server.newUser()).call("POST", "/chat", question)).status).toBe(422);
  });

  test("an answer about receipts links to them, and follows an edit", async () => {
    const user = await server.newUser();
    const { id } = await user.analyse(await receiptPdf());
    for (const totalCents of [4200, 5100]) {
      await user.must("PATCH", `/documents/${id}`, { merchant: "Quokka Depot", totalCents, docDate: sydneyDate() });
      const { message } = await ask(user, "How much have I spent at Quokka?");
      expect(message.text).toContain(`spent ${formatMoney(totalCents)}`);
      expect(message.receipts).toMatchObject([{ documentId: id, title: "Quokka Depot" }]);
    }
  });

  test("a TFN is removed before it is stored, also from the turn that began it", async () => {
    const user = await server.newUser();
    expect((await ask(user, "It starts with 8765")).question.numberRemoved).toBe(false);
    await ask(user, "and ends in 43210. Are $45.00 gloves fine?");
    expect((await historyOf(user)).filter(({ role }) => role === "user")).toMatchObject([
      { text: `It starts with ${MASK}`, numberRemoved: true },
      { text: `and ends in ${MASK}. Are $45.00 gloves fine?`, numberRemoved: true },
    ]);
  });

  test("an empty or overlong question is refused, and any other text is taken", async () => {
    const user = await server.newUser();
    for (const text of ["  ", "a".repeat(2001), 7])
      expect((await user.call("POST", "/chat", { text })).status).toBe(422);
    for (const text of ["\0", "\ud83d", "???", "{claims} $& constructor", "q ".repeat(1000)]) {
      expect((await ask(user, text)).message.verdict).toBe("unknown");
    }
  });
});

describe("with a provider", () => {
  const server = useServer(standIn.env);

  test("it gets every turn with the settled answer, and its words follow the verdict", async () => {
    const user = await server.newUser({ occupation: "teacher" });
    standIn.behaviour = { reply: "Keep a note of each wash." };
    expect(await answerTo(user, "Who painted the Mona Lisa?")).not.toContain("wash");
    const { message } = await ask(user, "How much for 30 loads of uniforms?");
    expect(message.text).toMatch(/^That comes to \$30: .* Keep a note of each wash\.$/);
    expect(message.sources).not.toEqual([]);
    expect(standIn.requests).toHaveLength(2);
    for (const part of ["Teacher", "That comes to $30", "Mona Lisa"]) expect(standIn.lastSent()).toContain(part);
  });

  test.each([
    ["a made-up amount", "You get $777 for that."],
    ["a made-up rate", "It is 99 cents a kilometre."],
    ["another verdict", "In your case you can claim it."],
    ["too many words", "word ".repeat(200)],
  ])("its words are left out when they give %s", async (_, reply) => {
    standIn.behaviour = { reply };
    const { message } = await ask(await server.newUser(), "Can I claim driving to work?");
    expect(message).toMatchObject({ verdict: "no", text: expect.stringMatching(/^No, you can't claim travel/) });
    expect(message.text).not.toContain(reply.trim());
  });

  test.each(["refuse", "malformed", "rate-limit", "error"])("%s is a 502 that stores nothing", async (fail) => {
    const user = await server.newUser();
    standIn.behaviour = { fail };
    const { status, body } = await user.call("POST", "/chat", { text: "Can I claim my scrubs?" });
    expect([status, body.error.message]).toEqual([502, "Couldn't answer, try again"]);
    expect(await historyOf(user)).toEqual([]);
  });
});
