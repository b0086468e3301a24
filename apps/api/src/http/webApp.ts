import path from "node:path";

import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { RequestFailure } from "../lib/failures";

/** Expo puts a hash of the content into the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.gz)?$/;

/** Serves the web build, if there is one. Its screens are paths that only `index.html` knows. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const caching = HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache";
        response.setHeader("cache-control", caching);
        response.setHeader("vary", "accept-encoding");
      }
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const [pathname] = request.url.split("?");
    const isScreen = !/^\/api(\/|$)/.test(pathname) && path.extname(pathname) === "";
    if (!webDir || !isScreen || !["GET", "HEAD"].includes(request.method))
      throw new RequestFailure("not_found");
    return reply.sendFile("index.html");
  });
}
