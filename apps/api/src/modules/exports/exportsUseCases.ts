import { type CsvKind, csvHeading, csvRows, jsonExportWriter } from "@trainer/shared/export";
import type { Account } from "@trainer/shared/schemas";

/** Pages of items, each as JSON text. */
type Pages = AsyncIterable<string[]> | Iterable<string[]>;

/** `sections` is keyed by the name that each has in the file. Pages are read only as the caller takes the text. */
export async function* jsonExport(
  account: Account,
  exportedAt: string,
  sections: Record<string, Pages>
): AsyncIterable<string> {
  const writer = jsonExportWriter({ exportedAt, account });
  yield writer.start();
  for (const [name, pages] of Object.entries(sections)) {
    yield writer.section(name);
    for await (const page of pages) yield writer.items(page);
  }
  yield writer.end();
}

export async function* csvExport(kind: CsvKind, pages: Pages): AsyncIterable<string> {
  yield csvHeading(kind);
  for await (const page of pages) {
    yield csvRows(
      kind,
      page.map((json) => JSON.parse(json))
    );
  }
}
