// Serves the API and the app's web build from a checkout.
import { startServer } from "../apps/api/src/startServer";
import { stopWithShell } from "./stopWithShell";
import { WEB_DIR, ensureWebBuild } from "./webBuild";

function prepare(): void {
  ensureWebBuild();
  console.log("Opening the database…");
}

stopWithShell();
await startServer({ ...process.env, WEB_DIR }, { prepare });
