// Exports the app's bundles: `web` to apps/mobile/dist/web, `ios android` to apps/mobile/dist/phones.
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { writeNotices } from "./package/notices";

const platforms = process.argv.slice(2);
const isWeb = platforms.includes("web");
const outputDir = isWeb ? "dist/web" : "dist/phones";
// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeFlags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

const run = spawnSync(
  "npx",
  [
    "expo",
    "export",
    ...platforms.flatMap((name) => ["--platform", name]),
    "--output-dir",
    outputDir,
    ...(isWeb ? ["--source-maps"] : bytecodeFlags)
  ],
  {
    cwd: "apps/mobile",
    stdio: "inherit",
    shell: process.platform === "win32",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
  }
);
process.exitCode = run.status ?? 1;

/** A source map is wanted only for its list of what was bundled. */
function takeSources(mapFile: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapFile, "utf8"));
  const bundle = mapFile.slice(0, -".map".length);
  writeFileSync(bundle, readFileSync(bundle, "utf8").replace(/^\/\/# sourceMappingURL=.*$/m, ""));
  rmSync(mapFile);
  return sources.map((source) => path.join(".", source));
}

if (run.status === 0 && isWeb) {
  const webDir = path.join("apps/mobile", outputDir);
  const files = readdirSync(webDir, { recursive: true, encoding: "utf8" }).map((name) =>
    path.join(webDir, name)
  );
  writeNotices(webDir, files.filter((file) => file.endsWith(".js.map")).flatMap(takeSources));
  // The API serves these copies, so that it compresses nothing while it runs.
  for (const file of files.filter((name) => /\.(js|ttf)$/.test(name)))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
}
