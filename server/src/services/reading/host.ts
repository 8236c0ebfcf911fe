// The reader's own process. Decoders and models are native code, and a crash in them must not take the server down.
import type { Reader } from "./types";
import { startPools } from "./pools";
import { host } from "./threads/host-process";

await host(async () => {
  // The threads start while the rest of the code loads.
  const [poolsFor, { interpretFile }, { previewPage, readFile }] = await Promise.all([
    startPools(Number(process.argv[3])),
    import("../fields/interpret"),
    import("./pages"),
  ]);
  return (turn): Omit<Reader, "wake" | "close"> => ({
    read: async (file, today, hints) => interpretFile(await readFile(poolsFor(turn), file), today, hints),
    mail: (name, args) => poolsFor(turn).mail.run(name, ...args),
    preview: (file, view) => previewPage(poolsFor(turn), file, view),
  });
});
