// A mail is a stranger's input to parsers and picture decoders, so this runs in the reader's process, under a time limit.
import { drawPdf } from "./body/pdf";
import { interpretTranscript } from "./meaning/interpret";
import { type Letter, typeset } from "./meaning/letter";
import { unpackMail } from "./unpack";
import type { UnpackOptions } from "./unpack/types";

export const tasks = {
  unpack: (raw: Uint8Array, options: UnpackOptions) =>
    unpackMail(Buffer.from(raw.buffer, raw.byteOffset, raw.length), options),

  async draw(letter: Letter) {
    const { pages, transcript } = typeset(letter);
    const bytes: Uint8Array = await drawPdf(pages);
    return { bytes, transcript };
  },

  read: interpretTranscript,
};
export type MailTasks = typeof tasks;
