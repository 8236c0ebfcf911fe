export { findAmounts } from "./text/amounts";
