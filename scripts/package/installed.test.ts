import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, readFileSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";

import { ENDPOINTS } from "@trainer/shared/schemas";

import api from "../../apps/api/package.json";
import { PASSWORD, callApi, newEmail, signUpAt } from "../../apps/api/tests/support/client";
import { scratchFolder, spawnCommand } from "../../apps/api/tests/support/serverProcess";
import { dependencies, name, version } from "../../package.json";
import { NOTICES_FILE } from "./notices";

const project = scratchFolder();
const installed = path.join(project, "node_modules", name);
const command = path.join(project, "node_modules/.bin", name);

const npm = (cwd: string, ...args: string[]) => execFileSync("npm", args, { cwd, encoding: "utf8" });
const filesIn = (folder: string) => readdirSync(folder, { recursive: true, encoding: "utf8" }).sort();
const install = () => npm(project, "install", "--ignore-scripts", `./${name}-${version}.tgz`);

before(() => {
  npm(".", "pack", "--no-ignore-scripts", "--pack-destination", project);
  writeFileSync(path.join(project, "package.json"), "{}");
  install();
});

test("holds the whole web build and the font licences, and no source", () => {
  assert.deepEqual(filesIn(path.join(installed, "apps/mobile/dist/web")), filesIn("apps/mobile/dist/web"));
  const files = filesIn(installed);
  assert.equal(files.filter((file) => file.endsWith("-OFL.txt")).length, 2);
  assert.deepEqual(
    files.filter((file) => /\.(tsx?|map)$/.test(file)),
    []
  );
});

test("carries the licences of the libraries in both bundles", () => {
  const bundled = {
    "apps/api/dist/bin": ["fastify", "@prisma/client", "pg", "zod"],
    "apps/mobile/dist/web": ["react", "react-native-web", "i18next", "zod"]
  };
  for (const [folder, libraries] of Object.entries(bundled)) {
    const notices = readFileSync(path.join(installed, folder, NOTICES_FILE), "utf8");
    for (const library of libraries) {
      assert.match(notices, new RegExp(`^${library} \\d`, "m"));
      assert.ok(notices.includes(readFileSync(`node_modules/${library}/LICENSE`, "utf8").trim()), library);
    }
  }
});

test("depends on the versions that the API is tested with", () => {
  assert.deepEqual({ ...api.dependencies, ...dependencies }, api.dependencies);
});

test("answers --version and --help, and refuses other arguments", () => {
  const run = (argument: string) => spawnSync(command, [argument], { encoding: "utf8" });
  assert.equal(run("--version").stdout, `${version}\n`);
  assert.match(run("--help").stdout, /DATA_DIR/);
  assert.equal(run("--port=80").status, 2);
});

test("serves the app and the API, and keeps its data through a reinstall", async (t) => {
  const settings = { HOME: scratchFolder() };
  const email = newEmail();
  const first = await spawnCommand([command], settings);
  t.after(() => first.stop());

  await (await signUpAt(first.url, email)).deal();
  const page = await (await fetch(`${first.url}/sign-in`)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page) ?? assert.fail(page);
  assert.equal((await fetch(first.url + script, { method: "HEAD" })).status, 200);
  assert.ok(first.output().includes(`Opening the database in ${settings.HOME}`));
  assert.equal(await first.stop(), 0);

  npm(project, "uninstall", name);
  assert.equal(existsSync(installed), false);
  install();
  const second = await spawnCommand([command], settings);
  t.after(() => second.stop());
  assert.equal((await callApi(second.url, ENDPOINTS.signIn, { email, password: PASSWORD })).status, 200);
});

test("refuses a data folder inside the package", async () => {
  const started = spawnCommand([command], { DATA_DIR: path.join(installed, ".data") });
  await assert.rejects(
    started.then((server) => server.stop()),
    /inside the installed package/
  );
});
