// Runs the API and Expo's dev server for a phone on the same network. HOST chooses the address that both use.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";

const LOOPBACK = "127.0.0.1";
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;

const host = process.env.HOST || networkAddress || LOOPBACK;
const apiPort = process.env.PORT || "3000";
const expoPort = process.env.EXPO_PORT || "8081";

const api = spawn(
  process.execPath,
  ["--watch", "--watch-preserve-output", "--import", "tsx", "apps/api/src/server.ts"],
  {
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      HOST: host,
      PORT: apiPort,
      CORS_ORIGINS: `http://${host}:${expoPort},http://localhost:${expoPort}`,
      // Expo Go has its own scheme in place of the app's.
      SIGN_IN_REDIRECTS: `exp://${host}:${expoPort}/--/auth`
    }
  }
);

// Expo keeps the terminal, which it needs for its QR code and keys.
const expoCli = new URL(import.meta.resolve("expo/bin/cli"));
const expo = spawn(
  process.execPath,
  [fileURLToPath(expoCli), "start", "--port", expoPort, host === LOOPBACK ? "--localhost" : "--lan"],
  {
    cwd: "apps/mobile",
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host
    }
  }
);

function stopBoth(): void {
  api.kill();
  expo.kill();
}
for (const child of [api, expo]) child.on("exit", stopBoth);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopBoth);
