import { fySchema, lodgementSchema, recordBodySchema, taxRecordSchema, yearChoicesSchema } from "@tax-receipts/core";
import type { Request } from "express";
import { z } from "zod";
import { deleteRecord, saveRecord } from "../services/records/record.service";
import { showRecord } from "../services/records/stored-record";
import { chooseMethods, showLodgement } from "../services/years/year.service";
import { route } from "./route";

const fyIn = ({ params }: Request) => z.coerce.number().pipe(fySchema).parse(params.fy);

export const yearRoutes = [
  route({
    method: "get",
    path: "/years/:fy",
    summary: "What the user lodges for a year. A locked year needs the subscription.",
    reply: lodgementSchema,
    handle: ({ context, account, request }) => showLodgement(context.db, account, fyIn(request)),
  }),
  route({
    method: "put",
    path: "/years/:fy",
    summary: "Choose a year's methods. They are merged into its earlier choices.",
    body: yearChoicesSchema,
    reply: lodgementSchema,
    handle: ({ context, account, request, body }) => chooseMethods(context.db, account, fyIn(request), body),
  }),
  route({
    method: "put",
    path: "/records/:id",
    summary: "Save a record under the caller's own id. A year's choices are merged into its earlier ones.",
    body: recordBodySchema,
    reply: taxRecordSchema,
    handle: async ({ context, account, id, body }) =>
      showRecord(account, await saveRecord(context.db, account.user.id, id, body)),
  }),
  route({
    method: "delete",
    path: "/records/:id",
    summary: "Delete a record, for good",
    reply: taxRecordSchema,
    handle: ({ context, account, id }) => deleteRecord(context.db, account.user.id, id),
  }),
];
