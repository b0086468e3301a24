import type { RecordEdit, RecordKind, RecordOf, RecordStamp } from "@trainer/shared/schemas";

import { type Signal, createSignal } from "../utilities/signal";

export interface ListState<Kind extends RecordKind> {
  /** The latest made comes first. */
  records: readonly RecordOf<Kind>[];
  byId: ReadonlyMap<string, RecordOf<Kind>>;
  status: "loading" | "ready" | "failed";
  /** All the records or, while a long list is loading, the latest of them. */
  latest: readonly RecordOf<Kind>[];
}

/** The start of a long list's reading. Ids rise with time, and it lacks no record from `lowestId` up. */
export interface FirstRead {
  edits: RecordEdit[];
  lowestId: string;
}

const latestFirst = (a: RecordStamp, b: RecordStamp): number =>
  (a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt) ? -1 : 1;

/** The live records of one kind as screens see them, read from the device when first asked for. */
export class RecordList<Kind extends RecordKind> {
  readonly state: Signal<ListState<Kind>> = createSignal<ListState<Kind>>({
    records: [],
    byId: new Map(),
    status: "loading",
    latest: []
  });
  private loading: Promise<void> | null = null;
  private firstRead: FirstRead | null = null;
  /** What changed while the device was being read, which is newer than what the reading finds. */
  private changedMeanwhile: RecordEdit[] = [];

  /** Of two edits that `readAll` gives for one record, the second counts. */
  constructor(private readonly readAll: (onFirst: (first: FirstRead) => void) => Promise<RecordEdit[]>) {}

  load(): Promise<void> {
    this.loading ??= this.readAll((first) => {
      this.firstRead = first;
      this.showLatest();
    }).then(
      (edits) => this.publish([...edits, ...this.changedMeanwhile.splice(0)]),
      (error) => {
        this.loading = null;
        this.firstRead = null;
        this.changedMeanwhile = [];
        this.state.set({ ...this.state.get(), status: "failed", latest: [] });
        throw error;
      }
    );
    return this.loading;
  }

  apply(edits: RecordEdit[]): void {
    if (this.state.get().status === "ready") {
      const news = edits.filter((edit) => !this.shows(edit));
      if (news.length > 0) this.publish(news);
    } else if (this.loading && edits.length > 0) {
      this.changedMeanwhile.push(...edits);
      this.showLatest();
    }
  }

  private shows({ record }: RecordEdit): boolean {
    const shown = this.state.get().byId.get(record.id);
    return record.deleted ? !shown : shown?.editId === record.editId && shown.updatedAt === record.updatedAt;
  }

  private showLatest(): void {
    if (!this.firstRead) return;
    const { edits, lowestId } = this.firstRead;
    const recent = [...edits, ...this.changedMeanwhile].filter(({ record }) => record.id >= lowestId);
    this.state.set({
      ...this.state.get(),
      status: "loading",
      latest: edited(this.state.get(), recent).records
    });
  }

  private publish(edits: RecordEdit[]): void {
    const { records, byId } = edited(this.state.get(), edits);
    this.state.set({ records, byId, status: "ready", latest: records });
  }
}

type Contents<Kind extends RecordKind> = Pick<ListState<Kind>, "records" | "byId">;

function edited<Kind extends RecordKind>(before: Contents<Kind>, edits: RecordEdit[]): Contents<Kind> {
  const byId = new Map(before.byId);
  const changed = new Map(edits.map(({ record }) => [record.id, record]));
  const arrivals: RecordOf<Kind>[] = [];
  for (const [id, record] of changed) {
    if (record.deleted) byId.delete(id);
    else arrivals.push(record as RecordOf<Kind>);
  }
  arrivals.forEach((record) => byId.set(record.id, record));
  const staying = before.records.filter(({ id }) => !changed.has(id));
  return { records: merge(arrivals.sort(latestFirst), staying), byId };
}

/** Hermes gains nothing from a list being nearly sorted, so one save must not sort thousands again. */
function merge<Item extends RecordStamp>(some: Item[], others: Item[]): Item[] {
  const merged: Item[] = [];
  let next = 0;
  for (const item of some) {
    while (next < others.length && latestFirst(others[next], item) < 0) merged.push(others[next++]);
    merged.push(item);
  }
  return merged.concat(others.slice(next));
}
