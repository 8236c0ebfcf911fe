#!/usr/bin/env node
import { register } from "tsx/esm/api";

// The tsconfig.json of whichever folder this is run from must not apply.
register({ tsconfig: false });
await import("../src/cli.ts");
