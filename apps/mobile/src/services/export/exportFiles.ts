import { type CsvKind, EXPORT_SECTIONS, exportCsv, exportJson } from "@trainer/shared/export";
import { EXPORT_PATHS, RECORD_KINDS, type RecordKind, type RecordOf } from "@trainer/shared/schemas";
import { z } from "zod";

import type { Workspace } from "../workspace";

export type ExportChoice = "json" | CsvKind;

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
  /** False if the server was out of reach, and may hold more. */
  isComplete: boolean;
}

const SERVER_EXPORT = { method: "GET", path: EXPORT_PATHS.json, reply: z.looseObject({}) } as const;
const DOWNLOAD = { timeoutMs: 300_000 };

async function oldestFirst<Kind extends RecordKind>(
  { records }: Workspace,
  kind: Kind
): Promise<RecordOf<Kind>[]> {
  const list = records.list(kind);
  await list.load();
  return [...list.state.get().records].reverse();
}

/** The sections of the server's own export that no device holds, such as the coach's reports. */
async function serverOnlySections({ request }: Workspace): Promise<Record<string, unknown[]>> {
  const held = Object.values(EXPORT_SECTIONS);
  const sections = Object.entries(await request(SERVER_EXPORT, undefined, DOWNLOAD));
  return Object.fromEntries(
    sections.flatMap(([name, items]) => (Array.isArray(items) && !held.includes(name) ? [[name, items]] : []))
  );
}

/** Built from the device's records after a sync, so that those which have not reached the server are in it. */
export async function makeExportFile(workspace: Workspace, choice: ExportChoice): Promise<ExportFile> {
  const isSynced = (await workspace.sync.now()) === null;
  const exportedAt = new Date(workspace.account.now()).toISOString();
  const stem = `poker-trainer-${exportedAt.slice(0, 10)}`;

  if (choice !== "json") {
    const text = exportCsv(choice, await oldestFirst(workspace, choice));
    return {
      name: `${stem}-${EXPORT_SECTIONS[choice]}.csv`,
      mimeType: "text/csv",
      text,
      isComplete: isSynced
    };
  }
  const serverOnly = isSynced ? await serverOnlySections(workspace).catch(() => null) : null;
  const lists = await Promise.all(
    RECORD_KINDS.map(async (kind) => [kind, await oldestFirst(workspace, kind)])
  );
  const heading = { exportedAt, account: workspace.account.current().account };
  const text = exportJson(heading, Object.fromEntries(lists), serverOnly ?? {});
  return { name: `${stem}.json`, mimeType: "application/json", text, isComplete: serverOnly !== null };
}
