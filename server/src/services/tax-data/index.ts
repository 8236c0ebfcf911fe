export * from "./occupations";
export * from "./sources";
