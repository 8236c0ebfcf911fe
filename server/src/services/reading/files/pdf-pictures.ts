// Pictures on a PDF page. One at the head of a page of text may be the only place that names the seller.
import { corners, enclose, keepWithin, sum, wholeOf, type Box } from "../geometry";
import { pageSize, pdfium, placeOnPage, readFloats } from "./pdfium";

/** Images, and the groups that scanners and letterhead templates often wrap them in. */
const PICTURE_OBJECTS = [3, 5];
const SHAPE_OBJECT = 2;
/** The head of a page, as a share of its width, so that a long docket's head is no longer than a short one's. */
const HEAD_DEPTH = 0.4;
/** In points. Anything smaller is an icon or a rule. */
const LEAST_SIZE = { width: 36, height: 8 };

function objectsOn(page: number, types: number[]): number[] {
  const objects = Array.from({ length: pdfium.FPDFPage_CountObjects(page) }, (_, index) =>
    pdfium.FPDFPage_GetObject(page, index),
  );
  return objects.filter((object) => types.includes(pdfium.FPDFPageObj_GetType(object)));
}

/** Rules and boxes, but also letters that were drawn as outlines. */
export const countShapes = (page: number) => objectsOn(page, [SHAPE_OBJECT]).length;

export function picturesOn(page: number): Box[] {
  const place = placeOnPage(page);
  return objectsOn(page, PICTURE_OBJECTS).map((object) => {
    const [left, bottom, right, top] = readFloats((at) =>
      pdfium.FPDFPageObj_GetBounds(object, at, at + 4, at + 8, at + 12),
    );
    const bounds = { x: (left + right) / 2, y: -(top + bottom) / 2, width: right - left, height: top - bottom };
    return enclose(corners(place({ ...bounds, angle: 0 })), 0);
  });
}

export function pictureShare(page: number, pictures: Box[]): number {
  const { width, height } = pageSize(page);
  return sum(pictures, (picture) => picture.width * picture.height) / (width * height);
}

/** The part of the page's head that holds pictures, if any does. */
export function findLetterhead(page: number, pictures: Box[]): Box | null {
  const { width, height } = pageSize(page);
  const head = wholeOf({ width, height: Math.min(height, HEAD_DEPTH * width) });
  const inHead = pictures
    .map((picture) => keepWithin(picture, head))
    .filter((part) => part.width >= LEAST_SIZE.width && part.height >= LEAST_SIZE.height);
  return inHead.length > 0 ? enclose(inHead.flatMap(corners), 0) : null;
}
