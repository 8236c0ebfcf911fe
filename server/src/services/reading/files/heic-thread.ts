import decode from "heic-decode";
import { checkPixels, rejectAsBroken } from "../limits";
import { share } from "../threads/messages";
import type { Colours } from "./image";

/** What `decode.all` gives. Its published types leave out the sizes and `dispose`. */
type Images = (Awaited<ReturnType<typeof decode.all>>[number] & { width: number; height: number })[] & {
  dispose(): void;
};

export const tasks = {
  async decode(bytes: Uint8Array): Promise<Colours> {
    const images = (await decode.all({ buffer: bytes }).catch(rejectAsBroken)) as Images;
    try {
      const image = images[0]!;
      checkPixels(image);
      const { data, width, height } = await image.decode().catch(rejectAsBroken);
      return { pixels: share(new Uint8Array(data.buffer)), width, height, channels: 4 };
    } finally {
      images.dispose();
    }
  },
};

export type HeicTasks = typeof tasks;
