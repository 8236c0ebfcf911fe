import {
  createdDocumentSchema,
  deductionEditSchema,
  deductionInputSchema,
  deductionSchema,
  documentDetailSchema,
  documentEditSchema,
  documentSchema,
  newDocumentSchema,
  seenSchema,
  syncPageSchema,
  type Document,
  type SyncPage,
} from "@tax-receipts/core";
import { z } from "zod";
import { retryAnalysis } from "../services/documents/queueing";
import { addDeduction, deleteDocument, updateDeduction, updateDocument } from "../services/edits/edit.service";
import { showDetail } from "../services/documents/file.service";
import { createDocument } from "../services/documents/intake.service";
import { changesSince } from "../services/documents/sync.service";
import { showDeduction, showDocument } from "../services/documents/visibility";
import { route } from "./route";
import { waitQuerySchema, waitUntil } from "./waiting";

/** With `seen`, a change is merged with what another device has done. */
const mergeable = { seen: seenSchema.optional() };

const changedDeductionSchema = deductionSchema.extend({ document: documentSchema });

const hasNews = (page: SyncPage) => page.restarted || page.documents.length + page.records.length > 0;
const isSettled = ({ status }: Document) => status === "analysed" || status === "failed";

export const documentRoutes = [
  route({
    method: "post",
    path: "/documents",
    summary: "Create a document under the caller's own id. A repeat is harmless.",
    body: newDocumentSchema,
    reply: createdDocumentSchema,
    handle: async ({ context, account, body }) => ({
      document: showDocument(account, await createDocument(context, account.user.id, body)),
      uploadUrl: `/api/documents/${body.id}/file`,
    }),
  }),
  route({
    method: "get",
    path: "/documents",
    summary: "Documents changed since a cursor, deletions included. `wait` holds an empty reply until there is one.",
    waits: true,
    query: waitQuerySchema.extend({ since: z.string().optional() }),
    reply: syncPageSchema,
    handle: (call) => waitUntil(call, (account) => changesSince(call.context, account, call.query.since), hasNews),
  }),
  route({
    method: "get",
    path: "/documents/:id",
    summary: "One document, with its text and fresh file links. `wait` holds the reply until it is analysed or failed.",
    waits: true,
    query: waitQuerySchema,
    reply: documentDetailSchema,
    handle: (call) => waitUntil(call, (account) => showDetail(call.context, account, call.id), isSettled),
  }),
  route({
    method: "patch",
    path: "/documents/:id",
    summary: "Change the fields given",
    body: documentEditSchema.extend(mergeable),
    reply: documentSchema,
    handle: async ({ context, account, id, body: { seen, ...edit } }) =>
      showDocument(account, await updateDocument(context, account, id, edit, seen)),
  }),
  route({
    method: "delete",
    path: "/documents/:id",
    summary: "Delete a document and its file, for good",
    handle: ({ context, account, id }) => deleteDocument(context, account.user.id, id),
  }),
  route({
    method: "post",
    path: "/documents/:id/analyse",
    summary: "Analyse a failed document again",
    status: 202,
    reply: documentSchema,
    handle: async ({ context, account, id }) =>
      showDocument(account, await retryAnalysis(context, account.user.id, id)),
  }),
  route({
    method: "patch",
    path: "/deductions/:id",
    summary: "Change the fields given. After a 404, analysis has replaced it: put it back whole.",
    body: deductionEditSchema.extend(mergeable),
    reply: changedDeductionSchema,
    handle: async ({ context, account, id, body: { seen, ...edit } }) =>
      showDeduction(account, await updateDeduction(context, account, id, edit, seen), id),
  }),
  route({
    method: "put",
    path: "/deductions/:id",
    summary: "Add or restore a deduction. It displaces the pending suggestions that it overlaps.",
    body: deductionInputSchema.omit({ id: true }).extend(mergeable),
    reply: changedDeductionSchema,
    handle: async ({ context, account, id, body: { seen, ...input } }) =>
      showDeduction(account, await addDeduction(context, account, { ...input, id }, seen), id),
  }),
];
