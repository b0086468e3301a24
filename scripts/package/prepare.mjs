// npm runs `prepare` after each install in a checkout, and before it packs one, as it also does to install from git.
// Only packing builds anything. Plain JavaScript, because a fresh clone has nothing installed.
import { execFileSync, execSync } from "node:child_process";
import { mkdirSync, realpathSync, unlinkSync } from "node:fs";
import path from "node:path";
import process from "node:process";

/** What the outer command was told, which must not reach the install and the builds inside it. */
const OUTER_SETTINGS = /^npm_(package_resolved|config_(global|location|dry_run|json|allow_scripts))$/;

/**
 * `npm install -g GIT_URL` first runs `npm install` in a temporary clone. That inherits `-g`, so it links the clone
 * in place of the package's folder, and the package would be unpacked into the clone and deleted with it.
 */
function restoreGlobalFolder() {
  const globalRoot = execSync("npm root --global", { encoding: "utf8" }).trim();
  const folder = path.join(globalRoot, process.env.npm_package_name);
  if (realpathSync(folder) !== process.cwd()) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

async function build() {
  for (const name of Object.keys(process.env)) if (OUTER_SETTINGS.test(name)) delete process.env[name];
  await import("../ensureInstalled.mjs");
  // Standard output is where `npm pack` names the tarball.
  execFileSync(process.execPath, ["--import", "tsx", "scripts/package/build.ts"], {
    stdio: ["ignore", process.stderr, process.stderr]
  });
}

const { npm_config_global, npm_package_resolved, _PACOTE_NO_PREPARE_: gitInstalls } = process.env;
if (npm_package_resolved === process.cwd()) await build();
else if (gitInstalls && npm_config_global) restoreGlobalFolder();
