import { sydneyDate } from "@tax-receipts/core";
import type { Reader, Reading, ReceiptFile } from "../reading/types";

export type Readings = ReturnType<typeof createReadings>;

/**
 * Lets an idle reader start on a file while it is still being stored and queued. This is only a head start: nothing is
 * saved until the job asks, and a job in another process reads the file itself.
 */
export function createReadings(reader: Reader) {
  let underWay = 0;
  let early: { key: string; reading: Promise<Reading> } | undefined;

  function read(file: ReceiptFile) {
    underWay++;
    return reader.read(file, sydneyDate()).finally(() => underWay--);
  }

  return {
    startEarly(key: string, file: ReceiptFile): void {
      if (underWay > 0) return;
      early = { key, reading: read(file) };
      // A failure is the job's to handle.
      early.reading.catch(() => {});
    },

    async take(key: string, load: () => Promise<ReceiptFile>): Promise<Reading> {
      if (early?.key !== key) return read(await load());
      const { reading } = early;
      early = undefined;
      return reading;
    },
  };
}
