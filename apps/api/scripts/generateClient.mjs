// Makes the Prisma client, unless it was made from this schema already. Plain JavaScript: it runs during install.
import { execSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import process from "node:process";
import { URL } from "node:url";

const workspace = new URL("..", import.meta.url);
const stamp = new URL("src/generated/.made-from", workspace);
const sources = ["prisma/schema.prisma", "package.json"]
  .map((file) => readFileSync(new URL(file, workspace), "utf8"))
  .join("");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== sources) {
  execSync("npm exec --no -- prisma generate --no-hints", {
    cwd: workspace,
    stdio: ["ignore", process.stderr, process.stderr],
    // Generating needs no schema engine, but the CLI downloads one unless this names an executable.
    env: { ...process.env, PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: "1" }
  });
  writeFileSync(stamp, sources);
}
