import type { Document, Evidence } from "@tax-receipts/core";
import { useCallback } from "react";
import { useRemote } from "@/lib/hooks/useRemote";
import { useOnline } from "@/lib/store/connection";
import { getDocumentDetail } from "@/lib/store/documents";

/** Where the document's values were read. Undefined while loading, and null when that is not known or out of reach. */
export function useEvidence({ id, pageCount }: Document): Evidence | null | undefined {
  const canAsk = useOnline() && pageCount !== null;
  const load = useCallback(async () => (canAsk ? (await getDocumentDetail(id)).evidence : null), [id, canAsk]);
  const { data, error } = useRemote(load);
  return error ? null : data;
}
