import type { Evidence } from "@tax-receipts/core";
import type { Box } from "../reading/geometry";

/** What a reading found about where things lie. It is too large to sync, and holds no text but a masked name. */
export interface StoredLayout {
  /** For each page, the part that its preview shows. */
  frames: Box[];
  evidence: Evidence;
}
