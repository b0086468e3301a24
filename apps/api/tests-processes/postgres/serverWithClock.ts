// The API, reading the time from a file that a test writes.
import { readFileSync } from "node:fs";

import { startServer } from "../../src/startServer";

await startServer(process.env, { clock: () => Date.parse(readFileSync(process.env.CLOCK_FILE!, "utf8")) });
