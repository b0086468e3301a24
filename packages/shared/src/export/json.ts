import { type Account, RECORD_KINDS, type RecordKind, type RecordOf } from "../schemas";

/** Rises when a field of the JSON export changes its meaning or goes away. */
const EXPORT_FORMAT_VERSION = 1;

export const EXPORT_SECTIONS: Record<RecordKind, string> = {
  hand: "hands",
  session: "sessions",
  run: "runs",
  scenario: "scenarios",
  range: "ranges",
  drillAttempt: "drillAttempts"
};

interface ExportHeading {
  exportedAt: string;
  account: Account;
}

/** Each call returns the next piece of the file, so that a server need never hold all of it. */
interface JsonExportWriter {
  start(): string;
  section(name: string): string;
  /** Takes records that are JSON text already. */
  items(texts: readonly string[]): string;
  end(): string;
}

export function jsonExportWriter(heading: ExportHeading): JsonExportWriter {
  let closing = "";
  let separator = "";
  return {
    start: () => JSON.stringify({ formatVersion: EXPORT_FORMAT_VERSION, ...heading }).slice(0, -1),
    section(name) {
      const text = `${closing},\n${JSON.stringify(name)}:[`;
      closing = "]";
      separator = "\n";
      return text;
    },
    items(texts) {
      if (texts.length === 0) return "";
      const text = separator + texts.join(",\n");
      separator = ",\n";
      return text;
    },
    end: () => `${closing}}\n`
  };
}

/** The whole file at once. `otherSections` holds what only the server keeps, by section name. */
export function exportJson(
  heading: ExportHeading,
  records: { [Kind in RecordKind]: readonly RecordOf<Kind>[] },
  otherSections: Record<string, readonly unknown[]> = {}
): string {
  const writer = jsonExportWriter(heading);
  const sections: [string, readonly unknown[]][] = [
    ...RECORD_KINDS.map((kind): [string, readonly unknown[]] => [EXPORT_SECTIONS[kind], records[kind]]),
    ...Object.entries(otherSections)
  ];
  const pieces = sections.map(
    ([name, items]) => writer.section(name) + writer.items(items.map((item) => JSON.stringify(item)))
  );
  return writer.start() + pieces.join("") + writer.end();
}
