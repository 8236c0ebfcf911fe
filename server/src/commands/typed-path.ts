import { resolve } from "node:path";

/** `npm run` changes to the project's root, and a path should mean what it meant where it was typed. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? ".", path);
