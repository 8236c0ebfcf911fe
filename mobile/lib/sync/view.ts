import type { Entries } from "./entries";
import { createListing } from "./listing";
import { liveRecords } from "./record-entry";
import type { AnyEntry, OutboxView, Waiting } from "./types";

/** Works out what screens see, for only the entries that have changed since they last saw it. */
export function createView(entries: Entries, waiting: () => Waiting[]) {
  let progress: OutboxView["progress"] = {};
  const relist = createListing((id) => id in progress);
  const staleDocuments = new Set<string>();
  let areRecordsStale = false;
  let lastWaiting: Waiting[] = [];

  return {
    touch(changed: AnyEntry[]) {
      for (const entry of changed) {
        if ("document" in entry) staleDocuments.add(entry.document.id);
        else areRecordsStale = true;
      }
    },

    setProgress(id: string, fraction: number | null) {
      const { [id]: before, ...others } = progress;
      progress = fraction === null ? others : { ...others, [id]: fraction };
      // Only the start and the end of an upload change the list.
      if ((before === undefined) !== (fraction === null)) staleDocuments.add(id);
    },

    render(): Partial<OutboxView> {
      const { finished, skipped } = entries.position();
      const nowWaiting = waiting();
      if (nowWaiting.length || lastWaiting.length) lastWaiting = nowWaiting;
      const view = {
        progress,
        waiting: lastWaiting,
        firstSync: !finished,
        skipped: skipped.length,
        ...(staleDocuments.size > 0 && relist([...staleDocuments].flatMap((id) => entries.get(id) ?? []))),
        ...(areRecordsStale && { records: liveRecords(entries.allRecords()) }),
      };
      staleDocuments.clear();
      areRecordsStale = false;
      return view;
    },
  };
}
