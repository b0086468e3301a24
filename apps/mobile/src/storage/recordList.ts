import type { RecordEdit, RecordKind, RecordOf, RecordStamp } from "@trainer/shared/schemas";

import { type Signal, createSignal } from "../utilities/signal";

export interface ListState<Kind extends RecordKind> {
  /** The latest made comes first. */
  records: readonly RecordOf<Kind>[];
  byId: ReadonlyMap<string, RecordOf<Kind>>;
  status: "loading" | "ready" | "failed";
  /** While a long list is loading, its latest records. */
  preview: readonly RecordOf<Kind>[];
}

const latestFirst = (a: RecordStamp, b: RecordStamp): number =>
  (a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt) ? -1 : 1;

/** The live records of one kind as screens see them, read from the device when first asked for. */
export class RecordList<Kind extends RecordKind> {
  readonly state: Signal<ListState<Kind>> = createSignal<ListState<Kind>>({
    records: [],
    byId: new Map(),
    status: "loading",
    preview: []
  });
  private loading: Promise<void> | null = null;
  /** What changed while the device was being read, which is newer than what the reading finds. */
  private changedMeanwhile: RecordEdit[] = [];

  /** Of two edits that `readAll` gives for one record, the second counts. */
  constructor(private readonly readAll: (onLatest: (edits: RecordEdit[]) => void) => Promise<RecordEdit[]>) {}

  load(): Promise<void> {
    this.loading ??= this.readAll((edits) => this.showPreview(edits)).then(
      (edits) => this.publish([...edits, ...this.changedMeanwhile.splice(0)]),
      (error) => {
        this.loading = null;
        this.changedMeanwhile = [];
        this.state.set({ ...this.state.get(), status: "failed", preview: [] });
        throw error;
      }
    );
    return this.loading;
  }

  apply(edits: RecordEdit[]): void {
    if (this.state.get().status === "ready") {
      const news = edits.filter((edit) => !this.shows(edit));
      if (news.length > 0) this.publish(news);
    } else if (this.loading) this.changedMeanwhile.push(...edits);
  }

  private shows({ record }: RecordEdit): boolean {
    const shown = this.state.get().byId.get(record.id);
    return record.deleted ? !shown : shown?.editId === record.editId && shown.updatedAt === record.updatedAt;
  }

  private showPreview(edits: RecordEdit[]): void {
    const { records } = edited(this.state.get(), [...edits, ...this.changedMeanwhile]);
    this.state.set({ ...this.state.get(), status: "loading", preview: records });
  }

  private publish(edits: RecordEdit[]): void {
    this.state.set({ ...edited(this.state.get(), edits), status: "ready", preview: [] });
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
