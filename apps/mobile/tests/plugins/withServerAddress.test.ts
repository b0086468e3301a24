import assert from "node:assert/strict";
import { test } from "node:test";

import withServerAddress from "../../plugins/withServerAddress";

function bundle(command: string, platform: string, address?: string) {
  const metro = { transformer: { getTransformOptions: () => "bundled" } };
  const run = { argv: ["node", "expo", command], env: { EXPO_PUBLIC_API_URL: address } };
  return withServerAddress(metro, run).transformer.getTransformOptions([], {
    platform,
    dev: command === "start"
  });
}

test("a phone app is not bundled without its server's address", () => {
  for (const command of ["export:embed", "start"]) {
    for (const address of [undefined, " "])
      assert.throws(() => bundle(command, "ios", address), /EXPO_PUBLIC_API_URL is not set/);
  }
});

test("a release needs https, and development does not", () => {
  for (const address of ["http://192.168.1.2:3000", "poker.example.com", "poker.example.com:443"])
    assert.throws(() => bundle("export:embed", "android", address), /must start with https/);
  assert.equal(bundle("export:embed", "android", "https://poker.example.com/"), "bundled");
  assert.equal(bundle("start", "android", "http://192.168.1.2:3000"), "bundled");
});

test("the web app and the compile check need no address", () => {
  assert.deepEqual([bundle("start", "web"), bundle("export", "ios")], ["bundled", "bundled"]);
});
