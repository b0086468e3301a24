import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const LOCALES_DIR = "apps/mobile/src/i18n/locales";
export const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;
export const PLACEHOLDER = /\{\{.*?\}\}/g;

export interface Strings {
  [key: string]: string | Strings;
}

/** A language's namespaces, as they are on disk. */
export function readCatalog(language: string): Record<string, Strings> {
  const folder = path.join(LOCALES_DIR, language);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      path.basename(file, ".json"),
      JSON.parse(readFileSync(path.join(folder, file), "utf8"))
    ])
  );
}

/** Every string by its full key, such as "poker:action.fold". */
export function flatten(catalog: Record<string, Strings>): Map<string, string> {
  const entriesOf = (prefix: string, strings: Strings): [string, string][] =>
    Object.entries(strings).flatMap(([key, value]) =>
      typeof value === "string" ? [[prefix + key, value]] : entriesOf(`${prefix}${key}.`, value)
    );
  return new Map(
    Object.entries(catalog).flatMap(([namespace, strings]) => entriesOf(`${namespace}:`, strings))
  );
}
