import { FILE_EXTENSIONS, storedFileSchema } from "@tax-receipts/core";
import { z } from "zod";
import { requireAllowance, spendAllowance } from "../services/allowance.service";
import { loadFile, openLink } from "../services/documents/file.service";
import { attachFile } from "../services/documents/intake.service";
import { previewOf } from "../services/documents/preview.service";
import { route } from "./route";

// A missing part is refused like an expired link, and only after the owner has been checked.
const linkSchema = z.object({ expires: z.coerce.number().default(0), signature: z.string().default("") });

export const fileRoutes = [
  route({
    method: "put",
    path: "/documents/:id/file",
    summary: "Upload the file. The reply comes once it and its analysis job are durable.",
    binary: "body",
    reply: storedFileSchema,
    async handle({ context, account: { user }, id, request }) {
      const bytes: Uint8Array = request.body ?? new Uint8Array();
      await requireAllowance(context, "upload", user.id);
      const sha256 = await attachFile(context, user.id, id, bytes);
      await spendAllowance(context, "upload", user.id, bytes.length);
      return { sha256 };
    },
  }),
  route({
    method: "get",
    path: "/documents/:id/file",
    summary: "The original bytes, by a document's fileUrl",
    query: linkSchema,
    binary: "reply",
    async handle({ context, account, id, query, response }) {
      const { bytes, mimeType } = await loadFile(context, await openLink(context, account, id, query));
      response.attachment(`receipt.${FILE_EXTENSIONS[mimeType]}`).type(mimeType).send(bytes);
    },
  }),
  route({
    method: "get",
    path: "/documents/:id/preview",
    summary: "A JPEG of one page, by a document's previewUrl",
    query: linkSchema.extend({
      page: z.coerce.number().int().min(1).default(1),
      width: z.coerce.number().int().min(16).max(2400).default(1200),
      upright: z.stringbool().default(true),
    }),
    binary: "reply",
    async handle({ context, account, id, query, response }) {
      const document = await openLink(context, account, id, query);
      response.type("image/jpeg").send(await previewOf(context, document, query));
    },
  }),
];
