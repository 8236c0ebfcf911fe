import { isShareLink } from "@/lib/device/share-in";

/** The iOS share extension opens the app with a link that is no route. Start at Home, or stay on the open screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isShareLink(path)) return path;
  return initial ? "/" : null;
}
