import { writeFile } from "node:fs/promises";

import { DESCRIPTION_FILE, describeApi } from "./describeApi";

await writeFile(DESCRIPTION_FILE, await describeApi());
