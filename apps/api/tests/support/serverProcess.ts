import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

const SERVER = new URL("../../src/server.ts", import.meta.url);

/** A folder that is removed when this process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "trainer-"));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const postgresSettings = (url: string) => ({
  DATABASE_URL: url,
  SIGNING_KEY: "a key for tests only, of 32 characters or more",
  BILLING: "local"
});

/** Starts the API from its source. */
export const spawnServer = (settings: Record<string, string>, entry = SERVER) =>
  spawnCommand([process.execPath, "--import", "tsx", fileURLToPath(entry)], settings);

/** Runs a command that serves the API on a loopback port. Rejects with all that it printed if it does not start. */
export async function spawnCommand([command, ...args]: string[], settings: Record<string, string>) {
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, PORT: "0", ...settings },
    stdio: ["ignore", "pipe", "pipe"]
  });
  const closed = once(child, "close");
  const killOnExit = () => child.kill("SIGKILL");
  process.once("exit", killOnExit);
  void closed.then(() => process.off("exit", killOnExit));

  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (text) => {
        output += text;
        const address = /running at (\S+)\n/.exec(output);
        if (address) resolve(address[1]);
      });
    }
    void closed.then(([code]) => reject(new Error(`exit ${code}: ${output}`)));
  });

  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    return (await closed)[0];
  }
  return { url, stop, signal: (name: NodeJS.Signals) => child.kill(name), output: () => output };
}
