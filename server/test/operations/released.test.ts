// `backup-0.1.0.tgz` was written by that release, from invented receipts, on 6 January 2027.
import { fileURLToPath } from "node:url";
import { chatHistorySchema, priceYear } from "@tax-receipts/core";
import { expect, onTestFinished, test } from "vitest";
import { signIn, until } from "../support/client";
import { setClock } from "../support/clock";
import { EMBEDDED, temporaryFolder } from "../support/environment";
import { invoice } from "../support/invoices";
import { startTestServer } from "../support/server";
import { runCli } from "../support/server-process";

const BACKUP = fileURLToPath(new URL("backup-0.1.0.tgz", import.meta.url));
const PERSONAL_CODE = "3ec1-2f6c-2784-46f4";

test("a backup of release 0.1.0 opens whole, and its figures change only when their owner says so", async () => {
  const DATA_DIR = temporaryFolder();
  expect(await runCli(["restore", BACKUP], { DATA_DIR }).exited).toMatchObject({ code: 0 });
  setClock("2027-01-07T00:00:00Z");
  const server = await startTestServer({ ...EMBEDDED, DATA_DIR });
  onTestFinished(server.close);
  const user = await signIn(server.url, "released@example.test", PERSONAL_CODE);
  const labels = async (fy) => (await user.must("GET", `/years/${fy}`)).labels;
  const asReleased = [{ D5: 19_836 }, { D5: 192_000 + 8000 + 120_000 + 60_000 }];
  expect([await labels(2025), await labels(2026)]).toEqual(asReleased);

  const held = (documents) => documents.flatMap(({ deductions }) => deductions).filter((one) => one.earlierFigure);
  const documents = await until(() => user.documents().then((all) => held(all).length === 3 && all));
  expect([await labels(2025), await labels(2026)]).toEqual(asReleased);
  expect(documents).toHaveLength(6);
  for (const { id } of documents) expect((await user.download(id)).subarray(0, 5).toString()).toBe("%PDF-");
  expect(await user.must("GET", "/profile")).toMatchObject({ occupation: "it", tfnLast3: "782" });
  expect(chatHistorySchema.parse(await user.must("GET", "/chat")).messages).toHaveLength(2);

  const { issues } = priceYear({ documents, records: [] }, 2026);
  const changes = issues.filter(({ code }) => code === "rule-change");
  for (const { deductionIds } of changes)
    await user.must("PATCH", `/deductions/${deductionIds[0]}`, { earlierFigure: null });
  expect([await labels(2025), await labels(2026)]).toEqual([
    { D5: 19_836 + 60_000 },
    { D5: 143_606 + 8000, D15: 120_000 },
  ]);

  const again = await user.analyse(
    await invoice({ merchant: "Numbat Displays", items: [["Computer monitor 24in", 9000]] }),
  );
  expect(again.deductions).toMatchObject([{ workUsePct: 100 }]);
}, 180_000);
