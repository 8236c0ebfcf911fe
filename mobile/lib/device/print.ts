import { type Report, reportHtml } from "@tax-receipts/core";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { discardTemporary } from "./temporary-files";

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const A4_LANDSCAPE = { width: 842, height: 595, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function reportPdf(report: Report): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html: reportHtml(report), ...A4_LANDSCAPE });
  return new File(uri).bytes().finally(() => discardTemporary(uri));
}
