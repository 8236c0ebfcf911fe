export * from "./occupations";
export * from "./rates";
export type { Rates } from "./schemas";
export * from "./sources";
