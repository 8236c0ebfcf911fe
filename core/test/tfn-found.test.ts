import { expect, it } from "vitest";
import { holdsTfn } from "../src";

it.each([
  "Client TFN 876 543 211",
  "Tax file number\n8765 4321",
  "T.F.N. B76 S43 ZlO",
  "Client ref 876543210",
  "P Smith  8  7  6  5  4  3  2  1  0",
  "Smith 876-543-210\n12 Quarry Road",
  "Fee 45.00 876 543 210",
])("a TFN is found in %j", (text) => expect(holdsTfn(text)).toBe(true));

it.each([
  "Client ref 876543211",
  "Order no. 876543210",
  "ACN 876 543 210",
  "ABN 51 876 543 210",
  "Card 4111 8765 4321 0111",
  "TFN not quoted. Total $1,234.56",
  "",
])("none is found in %j", (text) => expect(holdsTfn(text)).toBe(false));
