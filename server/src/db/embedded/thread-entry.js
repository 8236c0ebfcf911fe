// The database's thread starts here, because it does not inherit the server's TypeScript loader.
import { register } from "tsx/esm/api";

register({ tsconfig: false });
const loading = import("./thread.ts");

export const create = async () => (await loading).create();
export const exchange = async (messages) => (await loading).exchange(messages);
export const close = async () => (await loading).close();
