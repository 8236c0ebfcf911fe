// The reader's own process. Decoders and models are native code, and a crash in them must not take the server down.
import type { CalendarDate } from "@tax-receipts/core";
import { interpretPages } from "./interpret";
import { previewPage, readPages } from "./pages";
import { startPools } from "./pools";
import { answer, type Call } from "./threads/messages";
import type { ReceiptFile } from "./types";

process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));

const pools = await startPools(Number(process.argv[3]));
const tasks = {
  read: async (file: ReceiptFile, today: CalendarDate) => interpretPages(await readPages(pools, file), today),
  preview: (file: ReceiptFile, view: { page: number; width: number }) => previewPage(pools, file, view),
};
process.on("message", async (call: Call & { id: number }) =>
  process.send!({ id: call.id, reply: await answer(tasks, call) }),
);
process.send!({ id: 0, reply: { value: null } });
