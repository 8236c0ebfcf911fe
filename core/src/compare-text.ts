/** For dates and ids, which sort the same in every language. `localeCompare` is many times slower. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
