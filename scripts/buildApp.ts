// Exports the app's bundles: `web` to apps/mobile/dist/web, `ios android` to apps/mobile/dist/phones.
import { spawnSync } from "node:child_process";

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
