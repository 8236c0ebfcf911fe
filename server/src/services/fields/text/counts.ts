/** These say "this many were bought" wherever they stand. */
const PLAIN_COUNTS = [
  /\b(?:qty|quantity)[:.]? ?(\d{1,4})(?!\d|\.\d?[1-9])/i,
  /(?:^|[ (])(\d{1,4}) ?(?:(?:ea|pk|pcs?|units?)? ?@ ?(?:[A-Z]{0,3} ?\$?\d*\.\d\d|\$\d|$)|[x×*](?= ?\$?\d+\.\d\d(?![a-z\d])|$))/i,
];
/** These do so only around a whole description, since titles are full of them: "2 x 4 pine", "18V x2", "10 x zoom". */
const LEADING_COUNT = /^(\d{1,3})(?: of:| ?[x×] (?!zoom|optical|magnif|digital zoom)(?=\p{L}))/iu;
const TRAILING_COUNT = /(?:(?<!\d\S{0,3}) x ?| × ?)(\d{1,2})$/;
const OWN_CELL = /^[x×] ?(\d{1,3})$/i;

/** How many an item's cells say were bought, or NaN. `isDetail` is for the lines under the item's own. */
export function countStatedIn(cells: string[], isDetail = false): number {
  const text = cells.join(" ");
  const matches = [
    ...PLAIN_COUNTS.map((pattern) => pattern.exec(text)),
    ...cells.map((cell) => OWN_CELL.exec(cell)),
    ...(isDetail ? [] : [LEADING_COUNT.exec(text), TRAILING_COUNT.exec(text)]),
  ];
  return Number(matches.find(Boolean)?.[1]);
}
