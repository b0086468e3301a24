import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import ts from "typescript";

const FOLDERS = ["apps/mobile/app", "apps/mobile/src"];
const escaped = (text) => text.replace(/[^\w:]/g, "\\$&");

/** A file's string literals, and a pattern for each of its templates that starts with fixed text. */
function stringsOf(file) {
  const literals = new Set<string>();
  const templates: RegExp[] = [];
  function visit(node) {
    if (ts.isStringLiteralLike(node)) literals.add(node.text);
    if (ts.isTemplateExpression(node) && /[a-z]{2}[^:]*$/i.test(node.head.text)) {
      const fixed = [node.head, ...node.templateSpans.map(({ literal }) => literal)];
      templates.push(new RegExp(`^${fixed.map(({ text }) => escaped(text)).join(".+")}$`));
    }
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(file, readFileSync(file, "utf8"), ts.ScriptTarget.Latest));
  return {
    literals,
    holds: (text) => literals.has(text) || templates.some((template) => template.test(text))
  };
}

const sources = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => stringsOf(path.join(folder, file)))
);

/** A one-word key could be any string, so it counts only in a file that names its namespace. */
export function isKeyInSource(fullKey: string) {
  const [namespace, key] = fullKey.split(":");
  return sources.some(
    ({ literals, holds }) => holds(fullKey) || ((literals.has(namespace) || key.includes(".")) && holds(key))
  );
}
