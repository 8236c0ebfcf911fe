// The reader's process and its threads start here, because neither inherits the server's TypeScript loader.
import { workerData } from "node:worker_threads";
import { register } from "tsx/esm/api";

register({ tsconfig: false });
await import(workerData?.module ?? process.argv[2]);
