import { dark, light } from "@/lib/theme/colors";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ["neutral", "success", "warning", "danger"];
const PAIRS = [
  ...["text", "muted", "link", "selected", ...TONES].flatMap((text) =>
    ["card", "ground", "inset"].map((fill) => [text, fill]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Soft`]),
  ...["onHeader", "onHeaderMuted", "gold"].flatMap((text) => ["header", "viewer"].map((fill) => [text, fill])),
  ["onGold", "gold"],
  ["onSelected", "selected"],
];

test.each(Object.entries({ light, dark }))("all %s text has a contrast of 4.5", (_name, colors) => {
  expect(PAIRS.filter(([text, fill]) => contrast(colors[text], colors[fill]) < 4.5)).toEqual([]);
});
