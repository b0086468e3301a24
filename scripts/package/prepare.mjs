// npm runs `prepare` after each install in a checkout, and before it packs one, as it also does to install from git.
// Only packing builds anything. Plain JavaScript, because a fresh clone has nothing installed.
import { execFileSync, execSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, readFileSync, realpathSync, unlinkSync } from "node:fs";
import path from "node:path";
import process from "node:process";

/** What the outer command was told, which must not reach the install and the builds inside it. */
const OUTER_SETTINGS = /^npm_(package_resolved|config_(global|location|dry_run|json|allow_scripts))$/;

const manifestOf = (folder) => JSON.parse(readFileSync(path.join(folder, "package.json"), "utf8"));

// `npm install -g GIT_URL` first runs `npm install` in a temporary clone. That inherits `-g`, so it replaces the
// package's folder, and the dependencies already in it, with a link to the clone. These two undo that.
function restoreFolder(folder) {
  if (realpathSync(folder) !== process.cwd()) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

function restoreDependencies(folder, dependencies = {}) {
  for (const name of Object.keys(dependencies)) {
    const source = path.join("node_modules", name);
    // Native code comes as one optional package for each platform.
    if (!existsSync(source)) continue;
    cpSync(source, path.join(folder, source), { recursive: true });
    const manifest = manifestOf(source);
    restoreDependencies(folder, { ...manifest.dependencies, ...manifest.optionalDependencies });
  }
}

async function build() {
  for (const name of Object.keys(process.env)) if (OUTER_SETTINGS.test(name)) delete process.env[name];
  await import("../ensureInstalled.mjs");
  // Standard output is where `npm pack` names the tarball.
  execFileSync(process.execPath, ["--import", "tsx", "scripts/package/build.ts"], {
    stdio: ["ignore", process.stderr, process.stderr]
  });
}

const { env } = process;
const { name, dependencies } = manifestOf(".");
const isGlobal = env.npm_config_global === "true" || env.npm_config_location === "global";
const globalFolder = isGlobal && path.join(execSync("npm root --global", { encoding: "utf8" }).trim(), name);

if (env.npm_package_resolved === process.cwd()) {
  await build();
  if (globalFolder) restoreDependencies(globalFolder, dependencies);
} else if (globalFolder && env._PACOTE_NO_PREPARE_) restoreFolder(globalFolder);
