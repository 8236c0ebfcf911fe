import decode from "heic-decode";
import { AnalysisError } from "../../analysis-error";
import { MAX_PIXELS } from "../limits";
import { share } from "../threads/messages";
import { serve } from "../threads/pool";
import type { Colours } from "./image";

function broken(cause: unknown): never {
  throw new AnalysisError("file_broken", { cause });
}

/** What `decode.all` gives. Its published types leave out the sizes and `dispose`. */
type Images = (Awaited<ReturnType<typeof decode.all>>[number] & { width: number; height: number })[] & {
  dispose(): void;
};

const tasks = {
  async decode(bytes: Uint8Array): Promise<Colours> {
    const images = (await decode.all({ buffer: bytes }).catch(broken)) as Images;
    try {
      const image = images[0]!;
      if (image.width * image.height > MAX_PIXELS) throw new AnalysisError("too_many_pixels");
      const { data, width, height } = await image.decode().catch(broken);
      return { pixels: share(new Uint8Array(data.buffer)), width, height, channels: 4 };
    } finally {
      images.dispose();
    }
  },
};

export type HeicTasks = typeof tasks;
serve(tasks);
