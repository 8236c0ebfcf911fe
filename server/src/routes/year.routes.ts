import { recordFieldsSchema, taxRecordSchema } from "@tax-receipts/core";
import { deleteRecord, saveRecord } from "../services/records/record.service";
import { showRecord } from "../services/records/stored-record";
import { route } from "./route";

export const yearRoutes = [
  route({
    method: "put",
    path: "/records/:id",
    summary: "Save a record under the caller's own id. A year's choices are merged into its earlier ones.",
    body: recordFieldsSchema,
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
