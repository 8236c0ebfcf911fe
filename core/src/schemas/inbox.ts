import { z } from "zod";

export const inboxSchema = z.object({
  address: z.string(),
  /** False while the domain is the local default, which outside mail cannot reach. */
  reachable: z.boolean(),
});
export type Inbox = z.infer<typeof inboxSchema>;
