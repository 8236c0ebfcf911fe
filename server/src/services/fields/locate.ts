// Turns the rows that values were read from into parts of the upright previews.
import type { Evidence, Region } from "@tax-receipts/core";
import { corners, enclose, offsetIn, scaleBox, type Box, type TextBox } from "../reading/geometry";
import type { Page } from "../reading/pages";
import { frameOf } from "../reading/paper";
import type { PlacedRow } from "../reading/rows";
import type { Extraction, RunnerUp, Source } from "./types";

export interface Layout extends Omit<Evidence, "lines"> {
  /** For each page, the part that its preview shows, in shares of the page's width. */
  frames: Box[];
  /** In the order of the line items. */
  lines: (Region | null)[];
}

const round = (share: number) => Math.round(share * 10_000) / 10_000;

function regionIn(frame: Box, boxes: Box[], page: number): Region {
  const text = enclose(boxes.flatMap(corners), frame.angle);
  const { x, y } = offsetIn(frame, text);
  return {
    page,
    left: round(0.5 + (x - text.width / 2) / frame.width),
    top: round(0.5 + (y - text.height / 2) / frame.height),
    width: round(text.width / frame.width),
    height: round(text.height / frame.height),
  };
}

/** `boxesByPage` is the text that `rows` were built from. */
export function locate(pages: Page[], boxesByPage: TextBox[][], rows: PlacedRow[], extraction: Extraction): Layout {
  const frames = pages.map(({ size, paper }, index) => {
    const legible = boxesByPage[index]!.filter((box) => box.text);
    return frameOf(size, legible, paper);
  });

  function regionOf(source: Source | null): Region | null {
    const placed = source && rows[source.row];
    if (!placed) return null;
    const { page } = placed.row;
    const indexes = placed.boxesByCell[source.cell ?? -1] ?? placed.boxes;
    const boxes = indexes.map((index) => boxesByPage[page - 1]![index]!);
    return regionIn(frames[page - 1]!, boxes, page);
  }

  const located = <Value>(runnerUp: RunnerUp<Value> | null) =>
    runnerUp && { value: runnerUp.value, region: regionOf(runnerUp.source) };
  const { sources, runnersUp } = extraction;
  return {
    frames: frames.map((frame, index) => scaleBox(frame, 1 / pages[index]!.size.width)),
    regions: {
      merchant: regionOf(sources.merchant),
      docDate: regionOf(sources.docDate),
      totalCents: regionOf(sources.totalCents),
      gstCents: regionOf(sources.gstCents),
    },
    lines: sources.lineItems.map(regionOf),
    runnersUp: {
      merchant: located(runnersUp.merchant),
      docDate: located(runnersUp.docDate),
      totalCents: located(runnersUp.totalCents),
    },
  };
}
