import type { RecordKind } from "@trainer/shared/schemas";

import type { ListState } from "@/storage/recordList";

export interface Loading extends Pick<ListState<RecordKind>, "status"> {
  retry: () => void;
}

/** The state of several lists as one: failed if any has failed, and ready once all are. */
export function allLoaded(...lists: Loading[]): Loading {
  const worst =
    lists.find(({ status }) => status === "failed") ?? lists.find(({ status }) => status !== "ready");
  return { status: worst?.status ?? "ready", retry: () => lists.forEach(({ retry }) => retry()) };
}
