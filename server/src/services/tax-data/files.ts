import { readdirSync, readFileSync } from "node:fs";
import { z } from "zod";

const DATA = new URL("../../../data/", import.meta.url);

export function readData<Schema extends z.ZodType>(path: string, schema: Schema): z.infer<Schema> {
  const result = schema.safeParse(JSON.parse(readFileSync(new URL(path, DATA), "utf8")));
  if (!result.success) throw new Error(`data/${path} is not valid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const readFolder = <Schema extends z.ZodType>(folder: string, schema: Schema) =>
  readdirSync(new URL(folder, DATA))
    .filter((name) => name.endsWith(".json"))
    .sort()
    .map((name) => readData(`${folder}/${name}`, schema));

/** Follows a reference from one data file into another. */
export const lookupIn =
  <Entry>(table: Record<string, Entry>, what: string) =>
  (id: string): Entry => {
    const entry = table[id];
    if (entry === undefined) throw new Error(`The tax data has no ${what} "${id}".`);
    return entry;
  };
