import { isNewerEdit } from "@trainer/shared/rules";
import {
  LIMITS,
  type PushAnswer,
  type RecordEdit,
  type RecordKind,
  type RecordOf,
  recordEditSchema
} from "@trainer/shared/schemas";

import { takingTurns } from "../utilities/takingTurns";
import { editOutlineOf } from "./editOutline";
import { EditQueue } from "./editQueue";
import { type KeyValueStore, parseStored } from "./keyValueStore";
import { type QueuedEdit, SYNCED, pathOf, pathOfEdit, readEntries } from "./recordEntries";
import { type FirstRead, RecordList } from "./recordList";

/** One user's records: the server's copy of each, overlaid by the edits that wait to be pushed. */
export class RecordStore {
  readonly queue: EditQueue;
  private readonly lists = new Map<RecordKind, Pick<RecordList<RecordKind>, "apply">>();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly store: KeyValueStore,
    private readonly onDamagedCopy: () => void
  ) {
    this.queue = new EditQueue(store);
  }

  list<Kind extends RecordKind>(kind: Kind): RecordList<Kind> {
    if (!this.lists.has(kind)) this.lists.set(kind, new RecordList((onFirst) => this.readAll(kind, onFirst)));
    return this.lists.get(kind) as RecordList<Kind>;
  }

  /** One record, without reading the rest of its kind. */
  async find<Kind extends RecordKind>(kind: Kind, id: string): Promise<RecordOf<Kind> | undefined> {
    const latest = await this.change(() => this.readLatest(kind, id));
    return latest?.deleted ? undefined : (latest as RecordOf<Kind> | undefined);
  }

  /** Queues the edit that `decide` makes of a record's latest version. Nothing else changes meanwhile. */
  edit(
    kind: RecordKind,
    id: string,
    decide: (latest: RecordEdit["record"] | undefined) => RecordEdit | null
  ): Promise<void> {
    return this.change(async () => {
      const edit = decide(await this.readLatest(kind, id));
      if (!edit) return;
      await this.queue.put([{ edit, refusal: null }]);
      this.show([edit]);
    });
  }

  keepPulled(edits: RecordEdit[]): Promise<void> {
    return this.change(async () => {
      await this.writeSynced(edits);
      this.show(edits);
    });
  }

  /** Only the very edit that was answered leaves the queue, and only after the server's copy is kept. */
  keepAnswers(sent: RecordEdit[], answers: PushAnswer[]): Promise<void> {
    return this.change(async () => {
      const copies: RecordEdit[] = [];
      const settled: RecordEdit[] = [];
      const refused: QueuedEdit[] = [];
      answers.forEach((answer, index) => {
        const edit = sent[index];
        const queued = this.queue.find(pathOfEdit(edit));
        const isLatest = queued?.edit.record.editId === edit.record.editId;
        if (answer.status === "refused") {
          if (isLatest && queued.refusal !== answer.code) refused.push({ edit, refusal: answer.code });
          return;
        }
        copies.push(answer.status === "superseded" ? answer.current : restamped(edit, answer.updatedAt));
        if (isLatest) settled.push(edit);
      });
      await this.writeSynced(copies);
      await this.queue.drop(settled);
      this.show(copies);
      await this.queue.put(refused);
    });
  }

  /** Queues every copy again, tombstones too, for a server that may have lost them. A later edit keeps its place. */
  async queueCopies(): Promise<void> {
    const { values: copies } = await readEntries(this.store, SYNCED, recordEditSchema);
    for (let start = 0; start < copies.length; start += LIMITS.editsPerPush) {
      await this.change(async () => {
        const latest = copies.slice(start, start + LIMITS.editsPerPush).filter((copy) => {
          const queued = this.queue.find(pathOfEdit(copy));
          return !queued || isNewerEdit(copy.record, queued.edit.record);
        });
        await this.queue.put(latest.map((edit) => ({ edit, refusal: null })));
        this.show(latest);
      });
    }
  }

  private change<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.inTurn(() => this.queue.load().then(task));
  }

  private show(edits: RecordEdit[]): void {
    const latest = edits.map((edit) => this.queue.find(pathOfEdit(edit))?.edit ?? edit);
    this.lists.forEach((list, kind) => list.apply(latest.filter((edit) => edit.kind === kind)));
  }

  private async readAll(kind: RecordKind, onFirst: (first: FirstRead) => void): Promise<RecordEdit[]> {
    await this.queue.load();
    const overlaid = (copies: RecordEdit[]): RecordEdit[] =>
      copies.concat(this.queue.all().flatMap(({ edit }) => (edit.kind === kind ? [edit] : [])));
    const prefix = SYNCED + pathOf(kind, "");
    const { values, damaged } = await readEntries(
      this.store,
      prefix,
      editOutlineOf(kind),
      (first, lowestKey) => onFirst({ edits: overlaid(first), lowestId: lowestKey.slice(prefix.length) })
    );
    if (damaged > 0) this.onDamagedCopy();
    return overlaid(values);
  }

  private async readLatest(kind: RecordKind, id: string): Promise<RecordEdit["record"] | undefined> {
    const path = pathOf(kind, id);
    const queued = this.queue.find(path);
    if (queued) return queued.edit.record;
    const [text] = await this.store.read([SYNCED + path]);
    return parseStored(text, recordEditSchema)?.record;
  }

  private writeSynced(edits: RecordEdit[]): Promise<void> {
    return this.store.write(edits.map((edit) => [SYNCED + pathOfEdit(edit), JSON.stringify(edit)]));
  }
}

const restamped = (edit: RecordEdit, updatedAt: string): RecordEdit =>
  ({ kind: edit.kind, record: { ...edit.record, updatedAt } }) as RecordEdit;
