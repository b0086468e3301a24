import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

export const NOTICES_FILE = "THIRD-PARTY-NOTICES.txt";

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_NAME = /^(licen[cs]e|copying|notice)/i;
const RULE = `\n\n${"-".repeat(80)}\n\n`;

interface Manifest {
  name: string;
  version: string;
  license?: string;
  author?: string | { name: string };
}

function noticeOf(folder: string): string {
  const read = (file: string): string => readFileSync(path.join(folder, file), "utf8").trim();
  const { name, version, license, author }: Manifest = JSON.parse(read("package.json"));
  const files = readdirSync(folder, { withFileTypes: true }).filter(
    (entry) => entry.isFile() && NOTICE_NAME.test(entry.name)
  );
  const heading = [`${name} ${version}`, license, typeof author === "object" ? author.name : author];
  return [heading.filter(Boolean).join("\n"), ...files.map((file) => read(file.name))].join("\n\n");
}

/** Writes into `outputDir` the licence of each package that one of a bundle's `sources` came from. */
export function writeNotices(outputDir: string, sources: string[]): void {
  const folders = new Set(
    sources.flatMap((source) => PACKAGE_FOLDER.exec(source.replaceAll("\\", "/"))?.[0] ?? [])
  );
  const notices = [...new Set([...folders].map(noticeOf))].sort();
  const text = ["The code in this folder includes the following libraries.", ...notices].join(RULE);
  writeFileSync(path.join(outputDir, NOTICES_FILE), `${text}\n`);
}
