// The reader's own process. Decoders and models are native code, and a crash in them must not take the server down.
import type { Reader } from "./types";
import { startPools } from "./pools";
import { host } from "./threads/host-process";

await host(async (): Promise<Pick<Reader, "read" | "preview">> => {
  // The threads start while the rest of the code loads.
  const [pools, { interpretPages }, { previewPage, readPages }] = await Promise.all([
    startPools(Number(process.argv[3])),
    import("../fields/interpret"),
    import("./pages"),
  ]);
  return {
    read: async (file, today, hints) => interpretPages(await readPages(pools, file), today, hints),
    preview: (file, view) => previewPage(pools, file, view),
  };
});
