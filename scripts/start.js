import { buildWeb, install } from "./steps.js";

install();
buildWeb();
console.error("Starting the server…");
process.argv.splice(2, Infinity, "serve");
await import("../server/bin/tax-receipts.js");
