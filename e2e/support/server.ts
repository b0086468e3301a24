import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Starts the real API, serving the web build, on a free loopback port with a database of its own. */
export async function startServer(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "trainer-e2e-"));
  const { DATABASE_URL: _ownDatabase, ...inherited } = process.env;
  const server = spawn(process.execPath, ["--import", "tsx", "apps/api/src/server.ts"], {
    env: {
      ...inherited,
      PORT: "0",
      DATA_DIR: dataDir,
      WEB_DIR: path.resolve("apps/mobile/dist/web"),
      ...settings
    },
    stdio: ["ignore", "pipe", "inherit"]
  });
  const exited = once(server, "exit");
  process.once("exit", () => server.kill());

  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on("data", (output) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(output));
      if (address) resolve(address[0]);
    });
    void exited.then(([code]) => reject(new Error(`The API exited with ${code} before it listened`)));
  });

  async function stop() {
    server.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }
  return { url, stop };
}
