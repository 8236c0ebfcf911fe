// The reader's process starts here, because it does not inherit the server's TypeScript loader.
import { register } from "tsx/esm/api";

register({ tsconfig: false });
await import(process.argv[2]);
