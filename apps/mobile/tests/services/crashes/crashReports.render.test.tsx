import { once } from "node:events";
import { createServer, request } from "node:http";

const SECRETS = ["ana@example.com", "AhKd", "tilted again", "eyJhbGciOi"];

/** jest-expo has no network, so this sends the SDK's requests through Node's. */
const fetchOverNode = (url, { method, body }) =>
  new Promise((resolve, reject) =>
    request(url, { method, agent: false }, (reply) =>
      resolve({ status: reply.resume().statusCode, headers: { get: () => null } })
    )
      .on("error", reject)
      .end(body)
  );

async function startStandIn() {
  const envelopes = [];
  const server = createServer(async (incoming, reply) => {
    envelopes.push(Buffer.concat(await incoming.toArray()).toString());
    reply.end("{}");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    envelopes,
    stop: () => once(server.close(), "close")
  };
}

/** Sentry's native side, as a phone has it. */
const nativeCalls = [];
const nativeSdk = new Proxy({}, { get: (_, name) => async () => void nativeCalls.push(name) });

function startApp(dsn) {
  jest.resetModules();
  // Without this the SDK would install its handlers only for the first test.
  delete globalThis.__SENTRY__;
  require("react-native").NativeModules.RNSentry = nativeSdk;
  globalThis.fetch = jest.fn(fetchOverNode);
  if (dsn) process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  else delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  return { ...require("@/services/crashes/crashReports"), sentry: require("@sentry/react-native") };
}

beforeAll(() => {
  // The SDK acts as in a release, and starts no clean-up timer that would outlive the test.
  globalThis.__DEV__ = false;
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
});

test("without a DSN Sentry never starts", () => {
  const { reportCrash, sentry } = startApp();
  reportCrash(new Error("boom"));
  expect(sentry.getClient()).toBeUndefined();
  expect(fetch).not.toHaveBeenCalled();
});

test("a crash is sent with its type and stack, and with nothing of the user's", async () => {
  const standIn = await startStandIn();
  const { reportCrash, sentry } = startApp(standIn.dsn);
  sentry.setUser({ email: SECRETS[0] });
  sentry.setExtra("cards", SECRETS[1]);
  sentry.addBreadcrumb({ message: SECRETS[2] });
  sentry.captureMessage("not a crash");
  sentry.captureFeedback({ message: SECRETS[2] });
  sentry.getCurrentScope().addAttachment({ filename: "hand.txt", data: SECRETS[1] });

  const error = new TypeError(SECRETS.join(" "));
  error.stack = `TypeError: ${error.message}\n    at ${SECRETS[2]} (${SECRETS[0]}:1:1)\n    at dealHand (app:///index.android.bundle:1:2345)`;
  reportCrash(error);
  await sentry.getClient().flush();
  await standIn.stop();

  expect(standIn.envelopes).toHaveLength(1);
  const [crash] = JSON.parse(standIn.envelopes[0].split("\n")[2]).exception.values;
  expect(crash.type).toBe("TypeError");
  expect(crash.stacktrace.frames.flatMap((frame) => frame.function ?? [])).toEqual(["dealHand"]);
  SECRETS.forEach((secret) => expect(standIn.envelopes[0]).not.toContain(secret));
});

test("a fatal error is scrubbed and sent before the app ends, and the native SDK is never started", async () => {
  const standIn = await startStandIn();
  const ended = new Promise((resolve) => ErrorUtils.setGlobalHandler(resolve));
  const { sentry } = startApp(standIn.dsn);
  sentry.setUser({ email: SECRETS[0] });
  ErrorUtils.getGlobalHandler()(new RangeError(SECRETS.join(" ")), true);
  await ended;
  await sentry.getClient().flush();
  await standIn.stop();

  expect(JSON.parse(standIn.envelopes[0].split("\n")[2])).toMatchObject({
    level: "fatal",
    exception: { values: [{ type: "RangeError", value: "RangeError" }] }
  });
  SECRETS.forEach((secret) => expect(standIn.envelopes.join()).not.toContain(secret));
  expect([...new Set(nativeCalls)]).toEqual(["disableNativeFramesTracking"]);
});

test("a report of the SDK's own fault is scrubbed too", async () => {
  const standIn = await startStandIn();
  const { reportCrash, sentry } = startApp(standIn.dsn);
  sentry.setUser({ email: SECRETS[0] });
  const faultyStep = jest.fn((event) => event).mockRejectedValueOnce(new SyntaxError(SECRETS[1]));
  sentry.addEventProcessor(faultyStep);
  reportCrash(new Error("boom"));
  await sentry.getClient().flush();
  await standIn.stop();

  expect(standIn.envelopes.join()).toContain("SyntaxError");
  SECRETS.forEach((secret) => expect(standIn.envelopes.join()).not.toContain(secret));
});

test("the app carries on when Sentry is unreachable", async () => {
  const standIn = await startStandIn();
  await standIn.stop();
  const { reportCrash, sentry } = startApp(standIn.dsn);

  reportCrash(new Error("boom"));
  await sentry.getClient().flush();
  await expect(fetch.mock.results[0].value).rejects.toThrow("ECONNREFUSED");
  expect(() => reportCrash(new Error("again"))).not.toThrow();
  await sentry.getClient().flush();
});
