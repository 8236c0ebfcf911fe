import { useEffect, useState } from "react";
import { files } from "@/lib/device/files";
import type { Page } from "./draft";

/** Undefined while it loads, and null when the photo is missing. */
export function usePageUri({ file }: Page) {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => void files.uri(file).then(setUri, () => setUri(null)), [file]);
  return uri;
}
