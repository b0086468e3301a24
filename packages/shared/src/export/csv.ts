// The browser build brings its own Buffer, which Hermes lacks too.
import { stringify } from "csv-stringify/browser/esm/sync";

import { type CsvKind, CSV_COLUMNS } from "./csvColumns";
import type { RecordOf } from "../schemas";

/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";

// Quoting semicolons and tabs keeps a text in one cell where a spreadsheet splits on those as well.
const write = (rows: unknown[][]): string =>
  stringify(rows, { record_delimiter: "windows", quoted_match: /[\r\n;\t]/ });

export function csvHeading(kind: CsvKind): string {
  return BYTE_ORDER_MARK + write([Object.keys(CSV_COLUMNS[kind])]);
}

export function csvRows<Kind extends CsvKind>(kind: Kind, records: readonly RecordOf<Kind>[]): string {
  const cells = Object.values(CSV_COLUMNS[kind]);
  return write(records.map((record) => cells.map((cell) => cell(record))));
}

export function exportCsv<Kind extends CsvKind>(kind: Kind, records: readonly RecordOf<Kind>[]): string {
  return csvHeading(kind) + csvRows(kind, records);
}
