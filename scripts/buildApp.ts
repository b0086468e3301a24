// Exports the app's bundles: `web` to apps/mobile/dist/web, `ios android` to apps/mobile/dist/phones.
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

const platforms = process.argv.slice(2);
const outputDir = platforms.includes("web") ? "dist/web" : "dist/phones";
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
    ...bytecodeFlags
  ],
  {
    cwd: "apps/mobile",
    stdio: "inherit",
    shell: process.platform === "win32",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
  }
);
process.exitCode = run.status ?? 1;

// The API serves these copies, so that it compresses nothing while it runs.
if (run.status === 0 && platforms.includes("web")) {
  const webDir = path.join("apps/mobile", outputDir);
  for (const name of readdirSync(webDir, { recursive: true, encoding: "utf8" })) {
    const file = path.join(webDir, name);
    if (/\.(js|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}
