import fc from "fast-check";
import { expect, it } from "vitest";
import {
  formatDate,
  formatMoney,
  MASK,
  maskAtFullStrength,
  maskText,
  maskTogether,
  MAX_CENTS,
  plainAmount,
} from "../src";

const OPTIONS = { seed: 1, numRuns: 2000 };
const maskForProvider = (text) => maskAtFullStrength([text]).join("");
const STRENGTHS = [
  ["kept", maskText],
  ["sent", maskForProvider],
];
const WORDS = "zero one two three four five six seven eight nine".split(" ");
const LOOK_ALIKES = { 0: "O", 1: "l", 2: "Z", 5: "S", 8: "B" };

const amount = fc
  .tuple(fc.integer({ min: 0, max: MAX_CENTS }), fc.constantFrom(1, 100, 10_000), fc.boolean())
  .map(([cents, scale, plain]) => (plain ? plainAmount : formatMoney)(Math.floor(cents / scale)));

const date = fc
  .tuple(fc.date({ min: new Date("2015-01-01"), max: new Date("2035-01-01"), noInvalidDate: true }), fc.nat(4))
  .map(([moment, style]) => {
    const iso = moment.toISOString().slice(0, 10);
    const [year, month, day] = iso.split("-");
    const short = `${Number(day)}/${Number(month)}/${year.slice(2)}`;
    return [iso, formatDate(iso), `${day}/${month}/${year}`, `${day}-${month}-${year}`, short][style];
  });

const word = fc.constantFrom("Total", "GST", "Gloves", "paid", "Ref:", "EFTPOS", "Client", "Qty");
const gap = fc.constantFrom(" ", "  ", "\n", "\t", " | ", ", ");
const pieces = fc.array(fc.tuple(fc.oneof(amount, date, word), gap), { maxLength: 8 });
const receipt = pieces.map((parts) => parts.flat().join(""));

/** Eight or nine digits, whether or not they pass the checksum, each in its own script. */
const disguisedTfn = fc
  .tuple(
    fc.array(fc.tuple(fc.nat(9), fc.nat(7), fc.boolean()), { minLength: 8, maxLength: 9 }),
    fc.constantFrom("", " ", "-", " - ", "\n", "\u200b", "\u00a0", "_", "%20", "&nbsp;", "][", " / "),
  )
  .map(([digits, separator]) =>
    digits
      .map(([digit, style, parted], index) => {
        const scripts = [0xff10, 0x660].map((zero) => String.fromCharCode(zero + digit));
        const written = [...scripts, ` ${WORDS[digit]} `, [1, 4].includes(index) && LOOK_ALIKES[digit]][style] || digit;
        return (parted && index ? separator : "") + written;
      })
      .join(""),
  )
  // Hyphens can happen to spell a date, as in 8765 4-3-21, and a date is allowed.
  .filter((tfn) => !/-\p{N}{1,2}-\p{N}{2}/u.test(tfn));

it.each(STRENGTHS)("leaves no digit of a disguised TFN in what is %s, and takes nothing else", (_, mask) => {
  const property = fc.property(receipt, disguisedTfn, receipt, (before, tfn, after) => {
    const bare = (text) => text.replace(/\s/g, "");
    expect(bare(mask(`${before}${tfn} ${after}`))).toBe(bare(before + MASK + after));
  });
  fc.assert(property, OPTIONS);
});

it("lets amounts and dates through, side by side in any order", () => {
  fc.assert(
    fc.property(receipt, (text) => maskForProvider(text) === text),
    OPTIONS,
  );
});

it("masks a TFN that is cut anywhere between two texts", () => {
  const property = fc.property(fc.stringMatching(/^\d{9}$/), fc.integer({ min: 1, max: 8 }), (tfn, cut) => {
    expect(maskTogether([`it is ${tfn.slice(0, cut)}`, `${tfn.slice(cut)} thanks`]).join("")).not.toMatch(/\d/);
  });
  fc.assert(property, OPTIONS);
});

const fragment = fc.oneof(
  fc.nat(99_999).map(String),
  fc.nat(999).map(String),
  fc.constantFrom(..." .,-/:$|%\n", " ", "TFN ", "S", " I ", "one", " km", " and ", " May ", "x", MASK),
  amount,
  date,
);
const jumble = fc.array(fragment, { maxLength: 12 }).map((fragments) => fragments.join(""));

it.each(STRENGTHS)("changes nothing the second time in what is %s", (_, mask) => {
  const property = fc.property(jumble, (text) => {
    expect(mask(mask(text))).toBe(mask(text));
  });
  fc.assert(property, OPTIONS);
});

it("sends no more digits of a stored text than it would of the original", () => {
  const digitsSent = (text) => maskForProvider(text).replace(/\D/g, "").length;
  const property = fc.property(jumble, (text) => {
    expect(digitsSent(maskText(text))).toBeLessThanOrEqual(digitsSent(text));
  });
  fc.assert(property, OPTIONS);
});
