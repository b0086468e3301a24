import { LIMITS, type RecordEdit, type RecordStamp } from "../schemas";

type EditOrder = Pick<RecordStamp, "updatedAt" | "editId">;

/** The latest `updatedAt` wins, and the edit's id breaks a tie. */
export function isNewerEdit(edit: EditOrder, other: EditOrder): boolean {
  return edit.updatedAt === other.updatedAt ? edit.editId > other.editId : edit.updatedAt > other.updatedAt;
}

/** The `updatedAt` of an edit made at `now`: always after the version that it replaces, whatever the clock says. */
export function stampEdit(now: number, previous?: Pick<RecordStamp, "updatedAt">): string {
  return new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString();
}

const MOST_BYTES_PER_CHARACTER = 3;

/** As many edits from the front of the queue as one push may carry. */
export function nextPushBatch<Edit extends RecordEdit>(queue: readonly Edit[]): Edit[] {
  let bytes = '{"edits":[]}'.length;
  return queue.slice(0, LIMITS.editsPerPush).filter((edit) => {
    bytes += JSON.stringify(edit).length * MOST_BYTES_PER_CHARACTER + 1;
    return bytes <= LIMITS.pushBytes;
  });
}
