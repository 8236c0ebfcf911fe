import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { raise, runsOf } from "../server/src/services/inbox/body/marks.ts";
import { lettersOf, typeset } from "../server/src/services/inbox/meaning/letter.ts";
import { bodyOf, drawLetters, readLetters } from "../server/test/inbox/letters.ts";
import { useReader } from "../server/test/reading/use-reader.ts";
import { startPhone } from "./support/browser.js";

const receipts = readFileSync(new URL("styled-receipts.txt", import.meta.url), "utf8")
  .split(/^=== /m)
  .slice(1)
  .map((entry) => /^(?<total>\S+) (?<title>.*)\n(?<html>[^]*)/.exec(entry).groups);

const reader = useReader();
let desktop;
beforeAll(async () => {
  desktop = await startPhone({ viewport: { width: 800, height: 600 }, isMobile: false, offline: true });
});
afterAll(() => desktop?.close());

/** Runs in the page: each piece of text that is painted, and how it stands to the one before. */
function paintedRuns() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const hasLine = (element) =>
    !!element &&
    (getComputedStyle(element).textDecorationLine.includes("line-through") || hasLine(element.parentElement));
  const runs = [];
  let before;
  while (walker.nextNode()) {
    const { data: text, parentElement } = walker.currentNode;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const box = range.getBoundingClientRect();
    if (box.width === 0 || box.right < 0) continue;
    const touches = !!before && Math.abs(box.left - before.right) < 1 && box.top < before.bottom;
    const isLifted =
      getComputedStyle(parentElement).verticalAlign === "super" || (touches && box.bottom < before.bottom - 8);
    runs.push({ text, touches, isLifted, isStruck: hasLine(parentElement) });
    before = box;
  }
  return runs;
}

const FIGURE = /~?[\d⁰¹²³⁴-⁹](?:[\d⁰¹²³⁴-⁹]|[.,]\d)*/g;
const figuresIn = (text) => (text.match(FIGURE) ?? []).sort();
const marked = ({ text, isStruck }) => (isStruck ? ` ${text.replace(/\d[\d.,]*/g, "~$&")} ` : text);

test.each(receipts)("a mail's PDF shows the figures that Chromium does: $title", async ({ html, total }) => {
  const page = await desktop.context.newPage();
  await page.setContent(`<!doctype html>${html}`);
  const shown = (await page.evaluate(paintedRuns)).map(
    (run) => (run.touches ? "" : " ") + marked({ ...run, text: run.isLifted ? raise(run.text) : run.text }),
  );
  const wanted = figuresIn(shown.join(""));
  await page.close();

  const { pages } = typeset(lettersOf({}, bodyOf(html))[0]).pages;
  const set = pages.flat().map(({ text }) => runsOf(text).map(marked).join(""));
  expect(figuresIn(set.join(" "))).toEqual(wanted);

  const [{ bytes }] = await drawLetters(html);
  const { text } = await reader.read(bytes);
  const digitsOf = (figures) => [...figures.join("").normalize("NFKC").replace(/\D/g, "")].sort().join("");
  expect(digitsOf([text])).toBe(digitsOf(wanted));
  expect(await readLetters(html)).toMatchObject([{ totalCents: Math.round(total * 100) }]);
});
