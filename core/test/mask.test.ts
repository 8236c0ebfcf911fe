import { describe, expect, it } from "vitest";
import { MASK, maskAtFullStrength, maskText, maskTogether } from "../src";

// 876 543 210 is a test TFN. In the expected texts, # stands for the mask.
const shown = (text) => text.replaceAll(MASK, "#");
const maskForProvider = (text) => maskAtFullStrength([text]).join("");

describe.each([
  ["what is kept", maskText],
  ["what is sent", maskForProvider],
])("a TFN goes from %s, however it is written", (_, mask) => {
  it.each([
    "876543210",
    "876 543 210",
    "876-543-210",
    "876  543  210",
    "876.543.210",
    "876 543210",
    "876,543,210",
    "876,543 210",
    "87,654 3,210",
    "876 – 543 – 210",
    "876\r\n543\n\n210",
    "876            543 ........ 210",
    "8] [7] [6] [5] [4] [3] [2] [1] [0",
    "8 | 7 | 6 | 5 | 4 | 3 | 2 | 1 | 0",
    "8\u200b7\u00ad6\u20605\ufeff4\u200d3210",
    "８７６　５４３　２１０",
    "٨٧٦ ٥٤٣ ٢١٠",
    "८७६५४३२१०",
    "𝟖𝟕𝟔𝟓𝟒𝟑𝟐𝟏𝟎",
    "⑧⑦⑥ ❺❹❸ ²¹⁰",
    "八七六五四三二一零",
    "8\ufe0f\u20e37\ufe0f\u20e36 543 210",
    "B76 S43 ZlO",
    "876 543 ZIO",
    "SOB 543 ZIO",
    "B76 S43 2ІО",
    "87 ||| 2|0 4",
    "eight seven six five four three two one zero",
    "EIGHT-SEVEN-SIX, five four three, two one oh",
    "eightsevensix fivefourthree 210",
    "ei\u200bght seven six fi\u200bve four three two one zero",
    "double eight triple seven 6 double 5 4",
    "eighty-seven sixty-five forty-three twenty-one zero",
    "eight hundred and seventy six, five hundred and forty three, two ten",
    "876 dash 543 dash 210",
    "8a7b6c5d4e3f2g1h0",
    "876%20543%20210",
    "876%2D543%E2%80%93210",
    "876&nbsp;543&ndash;210",
    "876</td><td>543</td><td>210",
    "876\\n543\\t210",
    "876 543 211",
    "8765 4321",
  ])("%j", (disguise) => {
    expect(shown(mask(`Client: ${disguise}; paid $45.00`))).toBe("Client: #; paid $45.00");
  });

  it.each([
    "%38%37%36%35%34%33%32%31%30",
    "&#56;&#55;&#54;&#53;&#52;&#51;&#50;&#49;&#48;",
    "&#x38;&#x37;&#x36;&#x35;&#x34;&#x33;&#x32;&#x31;&#x30;",
    "\\u0038\\u0037\\u0036\\u0035\\u0034\\u0033\\u0032\\u0031\\u0030",
  ])("with every digit encoded: %s", (encoded) => {
    expect(mask(encoded)).not.toMatch(/\d/);
  });

  it.each([
    ["TFN876543210 TOTAL45.00", "TFN# TOTAL45.00"],
    ["SMITH876543210Sale", "SMITH#Sale"],
    ["12/05/2026 876 543 210 14:32", "12/05/2026 # 14:32"],
    ["876 543 210 8 September 2025", "# 8 September 2025"],
    ["$92.03 876 543 210 8,757.98", "$92.03 # 8,757.98"],
    ["Lee,876543210,13-01-2026,305.97", "Lee,#,13-01-2026,305.97"],
    ["0491 570 156 876 543 210", "#"],
    ["876543210 I think", "# I think"],
    ["87654 3210 L Smith", "# L Smith"],
    ["$876,543,210.00", "$#"],
    ["876.12.05.26", "#"],
    ["2034-56 789", "#"],
    ["first 876, next comes 543 and last 210", "first #, next comes # and last #"],
    ["876x543x210", "#x#x#"],
  ])("beside other things: %s", (text, expected) => {
    expect(shown(mask(text))).toBe(expected);
  });

  it.each([
    ["My TFN starts 876", "My TFN starts #"],
    ["tax file no. ends in 210, fee $45", "tax file no. ends in #, fee $45"],
    ["T.F.N. 87 and 65 and 43 and 211", "T.F.N. # and # and # and #"],
    ["TFN 8765.43 210", "TFN #"],
    ["TFN 876.54 32.10", "TFN #"],
    ["TFN $876 $543 $210", "TFN $#"],
  ])("after a label: %s", (text, expected) => {
    expect(shown(mask(text))).toBe(expected);
  });
});

it.each([
  ["7-Eleven 2145", "#"],
  ["I earn 120000", "I earn #"],
  ["Makita DHP484 18V drill 197280", "Makita DHP484 18V drill #"],
  ["Canon PG-645 646 ink", "Canon PG-# ink"],
  ["Client 876 543 2", "Client #"],
])("six or seven digits are kept for the user, and are not sent: %s", (text, sent) => {
  expect(maskText(text)).toBe(text);
  expect(shown(maskForProvider(text))).toBe(sent);
});

describe("ordinary text stays as it is", () => {
  it.each([
    "229.21 612.45 723.06",
    "Gloves 1 45.00 45.00\n2 Masks 12.50 25.00",
    "$8 $12 $15 $22 $140",
    "$105.62,$521.20,$808.95",
    "$999,999.99 and $128025.66 and AUD 120000",
    "I earn 120,000 a year",
    "1,000 5,000 km",
    "Drill 18V 5.0Ah",
    "Galaxy S24 256GB",
    "Copy paper A4 80gsm 500 sheets",
    "Unleaded 41.27 L @ 1.899",
    "ISO 9001 and ISO 27001",
    "BOSS 1234 pedal, SOLO 375ml",
    "SO I BOSS SOS",
    "12/05/2026 14:32:05",
    "4/2/26 12.05.2026 05/31/2026",
    "12-05-2026 - 31-07-2026",
    "2026-05-12T14:32:05+10:00",
    "18 Sep 2025, September 18, 2025 and 18-Sep-25",
    "2026-27, 2025–26, 2024/2025",
    "between 100 and 200",
    "three hundred and twenty five dollars",
    "I have no TFN. How do I get one before my 2026 return?",
    "Without a TFN they withhold 47% after 28 days",
    "I applied for a TFN on 12/05/2026 and paid $1,234.56",
    "Café Crème ½ price 😀 ＄１２．５０",
    "",
  ])("%j", (text) => {
    expect([maskText(text), maskForProvider(text)]).toEqual([text, text]);
  });
});

describe("texts masked together", () => {
  it.each([
    [
      ["876", "543", "", "210 is it"],
      ["#", "#", "", "# is it"],
    ],
    [
      ["My TFN starts 876", "and ends 543 211. Is $45.00 fine?"],
      ["My TFN starts #", "and ends #. Is $45.00 fine?"],
    ],
    [
      ["it starts with 8765", "sorry, the rest is 43210"],
      ["it starts with #", "sorry, the rest is #"],
    ],
    [
      [`My TFN starts ${MASK}`, "and ends 210"],
      ["My TFN starts #", "and ends #"],
    ],
    [
      ["Boots were $120.00", "$45.00 for socks"],
      ["Boots were $120.00", "$45.00 for socks"],
    ],
  ])("%j", (texts, expected) => {
    expect(maskTogether(texts).map(shown)).toEqual(expected);
  });
});
