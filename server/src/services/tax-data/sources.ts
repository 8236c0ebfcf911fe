import { sourceSchema } from "@tax-receipts/core";
import { lookupIn, readData } from "./files";
import { byId } from "./schemas";

export const sources = readData("sources.json", byId(sourceSchema));

export const sourceFor = lookupIn(sources, "source");
