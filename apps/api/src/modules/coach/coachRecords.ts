import { setImmediate } from "node:timers/promises";

import type { RecordKind, RecordOf } from "@trainer/shared/schemas";

import type { RecordsRepository } from "../records/recordsRepository";

type Hand = RecordOf<"hand">;

/** One user's live records, as the coach reads them. */
export interface CoachRecords {
  /** In the order asked for; null if any is missing. */
  hands(ids: string[]): Promise<Hand[] | null>;
  /** Reviewed hands with a leak tag, the last played first. */
  leakHands(): Promise<Hand[]>;
  handCounts(): Promise<{ saved: number; reviewed: number }>;
  all<Kind extends RecordKind>(kind: Kind): Promise<RecordOf<Kind>[]>;
}

// Searching the stored text spares parsing every hand. A user's own text cannot match, as its quotes are escaped.
const HAS_LEAK = '"leak":"';
const IS_REVIEWED = '"reviewed":true';

export function coachRecords(records: RecordsRepository, userId: string): CoachRecords {
  async function read<Kind extends RecordKind>(kind: Kind, containing?: string): Promise<RecordOf<Kind>[]> {
    const found: RecordOf<Kind>[] = [];
    for await (const page of records.livePages(userId, kind, containing)) {
      found.push(...page.map((json) => JSON.parse(json)));
      // The embedded database answers without ever returning to the event loop.
      await setImmediate();
    }
    return found;
  }

  return {
    all: read,
    async hands(ids) {
      const found = (await records.findLive(userId, "hand", ids)).map((json): Hand => JSON.parse(json));
      if (found.length < ids.length) return null;
      return found.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
    },
    leakHands: async () =>
      (await read("hand", HAS_LEAK))
        .filter(({ reviewed }) => reviewed)
        .sort((first, second) => Date.parse(second.playedAt) - Date.parse(first.playedAt)),
    handCounts: async () => ({
      saved: await records.countLive(userId, "hand"),
      reviewed: await records.countLive(userId, "hand", IS_REVIEWED)
    })
  };
}
