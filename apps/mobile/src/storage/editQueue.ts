import type { RecordEdit } from "@trainer/shared/schemas";

import { type Signal, createSignal } from "../utilities/signal";
import type { KeyValueStore } from "./keyValueStore";
import { QUEUED, type QueuedEdit, pathOfEdit, queuedEditSchema, readEntries } from "./recordEntries";

interface QueueState {
  /** By the record's path. A record waits with its latest edit only. */
  edits: ReadonlyMap<string, QueuedEdit>;
  damaged: number;
}

/**
 * The edits that wait for the server. An entry holds the whole record, so a save is one write that
 * closing the app cannot tear. Memory changes only after the device has.
 */
export class EditQueue {
  readonly state: Signal<QueueState> = createSignal<QueueState>({ edits: new Map(), damaged: 0 });
  private loading: Promise<void> | null = null;

  constructor(private readonly store: KeyValueStore) {}

  load(): Promise<void> {
    this.loading ??= readEntries(this.store, QUEUED, queuedEditSchema).then(
      ({ values, damaged }) =>
        this.state.set({ edits: new Map(values.map((each) => [pathOfEdit(each.edit), each])), damaged }),
      (error) => {
        this.loading = null;
        throw error;
      }
    );
    return this.loading;
  }

  find(path: string): QueuedEdit | undefined {
    return this.state.get().edits.get(path);
  }

  all(): QueuedEdit[] {
    return [...this.state.get().edits.values()];
  }

  async put(entries: QueuedEdit[]): Promise<void> {
    await this.store.write(entries.map((each) => [QUEUED + pathOfEdit(each.edit), JSON.stringify(each)]));
    this.change((edits) => entries.forEach((each) => edits.set(pathOfEdit(each.edit), each)));
  }

  async drop(sent: RecordEdit[]): Promise<void> {
    const paths = sent.map(pathOfEdit);
    await this.store.remove(paths.map((path) => QUEUED + path));
    this.change((edits) => paths.forEach((path) => edits.delete(path)));
  }

  private change(apply: (edits: Map<string, QueuedEdit>) => void): void {
    const edits = new Map(this.state.get().edits);
    apply(edits);
    this.state.set({ ...this.state.get(), edits });
  }
}
