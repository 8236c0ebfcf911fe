import { expect, test } from "vitest";
import {
  byRole,
  choose,
  homeTotal,
  importPdf,
  newUser,
  openTab,
  photograph,
  receipt,
  receiptPdf,
  receiptPhoto,
  see,
  tap,
  withServer,
} from "./support/index.js";

const server = withServer();

const tools = (page) => byRole(page, "group", "D5 Other work expenses");

test("3. Work-use percentage", async () => {
  const { page } = await newUser(server);
  expect(await homeTotal(page)).toBe("$0.00");
  await importPdf(page, await receiptPdf(receipt({ items: [["Cordless drill", 12000]] })));
  await see(tools(page), "$120.00");

  await choose(tools(page), "50%");
  await see(tools(page), "50% of $120.00");
  await tap(page, "Accept");
  await see(page, /^Accepted/);
  await tap(page, "Back");

  expect(await homeTotal(page)).toBe("$60.00");
  await see(page, "claimed in 1 deduction");
});

test("a photo and a PDF are read and claimed, and outlast a restart and a reload", async () => {
  const { page, api } = await newUser(server, {
    camera: await receiptPhoto(
      receipt({
        items: [
          ["Claw hammer", 4400],
          ["Chisel set", 4345],
        ],
      }),
    ),
  });

  await photograph(page);
  await byRole(page, "heading", "Wombat Creek Hardware").waitFor();
  await see(page, "$87.45");
  await see(page, "$7.95");
  await see(tools(page), /confidence$/);
  await see(tools(page), /tools/i);
  await choose(tools(page), "50%");
  await tap(page, "Accept");
  await tap(page, "Back");
  await expect.poll(() => homeTotal(page)).toBe("$43.73");

  await importPdf(
    page,
    await receiptPdf(receipt({ merchant: "Ironbark Workwear", items: [["Steel cap boots", 15900]] })),
  );
  await tap(byRole(page, "group", "D3 Clothing and laundry"), "Accept");
  await tap(page, "Back");
  await expect.poll(() => homeTotal(page)).toBe("$202.73");

  const acceptedOnServer = async () => {
    const { documents } = await api("GET", "/documents");
    const deductions = documents.flatMap((document) => document.deductions);
    return deductions
      .filter(({ userDecision }) => userDecision === "accepted")
      .map((claim) => claim.deductibleCents)
      .sort();
  };
  await expect.poll(acceptedOnServer).toEqual([15900, 4373]);
  await server.stop();
  await server.start();
  await page.reload();

  expect(await homeTotal(page)).toBe("$202.73");
  expect(await acceptedOnServer()).toEqual([15900, 4373]);
  await openTab(page, "Documents");
  await see(page, "$43.73 claimed");
  await see(page, "$159.00 claimed");
});
