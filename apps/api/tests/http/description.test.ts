import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { DESCRIPTION_FILE, describeApi } from "../../scripts/describeApi";

test("the OpenAPI description is current", async () => {
  const stored = JSON.parse(await readFile(DESCRIPTION_FILE, "utf8"));
  assert.deepEqual(stored, JSON.parse(await describeApi()), "Run `npm run openapi` and commit the result");
});
