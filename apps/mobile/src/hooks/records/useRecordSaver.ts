import type { RecordDraft, RecordKind } from "@trainer/shared/schemas";
import { useCallback, useRef, useState } from "react";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import type { WriteProblem, WriteResult } from "@/services/recordWriter";

/** A write that did not go through, while the user decides what to do about it. */
export interface StalledWrite {
  kind: RecordKind;
  problem: WriteProblem;
  retry: () => void;
  giveUp: () => void;
}

export interface RecordSaver<Kind extends RecordKind> {
  /** Resolves to the record's id once it is saved, or to null if the user gave up. */
  save: (draft: RecordDraft<Kind>, id?: string) => Promise<string | null>;
  remove: (id: string) => Promise<boolean>;
  isSaving: boolean;
  stalled: StalledWrite | null;
}

/** Saves and deletes for a screen, which also renders `<SaveProblemSheet stalled={saver.stalled} />`. */
export function useRecordSaver<Kind extends RecordKind>(kind: Kind): RecordSaver<Kind> {
  const { writer } = useWorkspace();
  const [writesRunning, setWritesRunning] = useState(0);
  const [stalled, setStalled] = useState<StalledWrite | null>(null);
  const isCreating = useRef(false);

  const persist = useCallback(
    async (write: () => Promise<WriteResult>) => {
      for (;;) {
        setWritesRunning((count) => count + 1);
        const result = await write();
        setWritesRunning((count) => count - 1);
        if (result.ok) {
          setStalled(null);
          return result.id;
        }
        const tryAgain = await new Promise((answer) =>
          setStalled({
            kind,
            problem: result.problem,
            retry: () => answer(true),
            giveUp: () => answer(false)
          })
        );
        if (!tryAgain) {
          setStalled(null);
          return null;
        }
      }
    },
    [kind]
  );

  const save = useCallback(
    async (draft: RecordDraft<Kind>, id?: string) => {
      if (id) return persist(() => writer.save(kind, draft, id));
      // A double tap must not make two records.
      if (isCreating.current) return null;
      isCreating.current = true;
      return persist(() => writer.save(kind, draft)).finally(() => (isCreating.current = false));
    },
    [kind, persist, writer]
  );
  const remove = useCallback(
    async (id: string) => (await persist(() => writer.remove(kind, id))) !== null,
    [kind, persist, writer]
  );

  return { save, remove, isSaving: writesRunning > 0, stalled };
}
