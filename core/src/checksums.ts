const TFN_WEIGHTS = [1, 4, 3, 7, 5, 8, 6, 9, 10];
const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

const weightedSum = (digits: string, weights: number[]) =>
  weights.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);

export const isValidTfn = (digits: string) =>
  /^(?!0+$)\d{9}$/.test(digits) && weightedSum(digits, TFN_WEIGHTS) % 11 === 0;

/** The rule lowers the first digit by one, which takes its weight, 10, off the sum. */
export const isValidAbn = (digits: string) =>
  /^[1-9]\d{10}$/.test(digits) && (weightedSum(digits, ABN_WEIGHTS) - 10) % 89 === 0;

export const formatAbn = (abn: string) => abn.replace(/^(\d{2})(\d{3})(\d{3})/, "$1 $2 $3 ");
