import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { StartupFailure } from "../apps/api/src/lib/failures";

export const WEB_DIR = "apps/mobile/dist/web";
const STAMP = path.join(WEB_DIR, ".built-from");
const SOURCES = ["package-lock.json", "apps/mobile", "packages"];
const NOT_SOURCE = /^(node_modules|dist|tests|android|ios|\.expo)$|\.tsbuildinfo$|^expo-env/;

function filesUnder(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  const names = readdirSync(entry).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(entry, name)));
}

/** Covers the EXPO_PUBLIC settings too, since they are compiled into the bundle. */
function sourcesHash(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  const hash = createHash("sha256").update(JSON.stringify(settings.sort()));
  for (const file of SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

/** Builds the web app if it is missing or older than its sources. */
export function ensureWebBuild(): void {
  const hash = sourcesHash();
  if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== hash) {
    console.log("Building the web app (a minute or two, and only after a change)…");
    const build = spawnSync("npm run -s build:web", { stdio: "inherit", shell: true });
    if (build.status !== 0) throw new StartupFailure("The web app did not build. The reason is above.");
    writeFileSync(STAMP, hash);
  }
}
