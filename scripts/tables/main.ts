import { writeFileSync } from "node:fs";
import { countMatchups } from "./matchups";

function writeTable(name: string, table: object): void {
  const file = new URL(`../../packages/engine/src/solver/${name}.generated.json`, import.meta.url);
  const text = `${JSON.stringify(table)}\n`;
  writeFileSync(file, text);
  console.log(`${name}: ${text.length} bytes`);
}

writeTable("matchups", countMatchups());
// The orders come from the table above, so the solver may load only once that is written.
const { orderClasses } = await import("./orders");
writeTable("orders", orderClasses());
