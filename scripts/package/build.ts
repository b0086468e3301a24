// Builds what the package ships: the web app, and the command with the server and its libraries bundled in.
import { rmSync } from "node:fs";
import path from "node:path";

import { build } from "esbuild";

import manifest from "../../package.json";
import { ensureWebBuild } from "../webBuild";
import { writeNotices } from "./notices";

// As deep as apps/api/src/lib, so that the server finds its migrations by the same relative path.
const outdir = path.dirname(manifest.bin["poker-tournament-trainer"]);

ensureWebBuild();
rmSync(outdir, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ["scripts/package/command.ts"],
  outdir,
  bundle: true,
  metafile: true,
  // The server loads only when it is needed, so --help answers at once.
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // These load WebAssembly and native code from their own folders.
  external: Object.keys(manifest.dependencies),
  // The CommonJS libraries in the bundle require Node's modules.
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);'
  }
});
writeNotices(outdir, Object.keys(metafile.inputs));
