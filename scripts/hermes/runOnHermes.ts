import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";

import { scratchFolder } from "../../apps/api/tests/support/serverProcess";

const BINARIES: Record<string, string> = {
  "linux-x64": "linux64-bin/hermes",
  "darwin-x64": "osx-bin/hermes",
  "win32-x64": "win64-bin/hermes.exe"
};
const SYSTEM = `${process.platform}-${process.arch}`;

export const hermesMissing = !(SYSTEM in BINARIES) && `hermes-engine-cli has no binary for ${SYSTEM}`;

/** Bundles a module whose imports start from this folder, runs it on Hermes and returns what it printed. */
export function runOnHermes(source: string): string {
  const [bundle] = buildSync({
    stdin: { contents: source, resolveDir: "scripts/hermes" },
    bundle: true,
    target: "es2020",
    write: false
  }).outputFiles;
  // Metro does the same: this Hermes has no classes, and gives a loop's `let` one binding for all its turns.
  const lowered = transformSync(bundle.text, {
    plugins: ["@babel/plugin-transform-classes", "@babel/plugin-transform-block-scoping"],
    compact: false
  });
  const script = path.join(scratchFolder(), "bundle.js");
  writeFileSync(script, lowered?.code ?? "");
  const hermes = path.join("node_modules/hermes-engine-cli", BINARIES[SYSTEM]);
  return execFileSync(hermes, ["-O", "-w", script], { encoding: "utf8", maxBuffer: Infinity });
}
