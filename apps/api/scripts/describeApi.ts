import swagger from "@fastify/swagger";
import {
  accountStatusSchema,
  errorEnvelopeSchema,
  recordEditSchema,
  signedInSchema
} from "@trainer/shared/schemas";
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from "fastify-type-provider-zod";
import { z } from "zod";

import workspace from "../package.json";
import { buildApi } from "../src/app";
import { readConfig } from "../src/lib/config";
import type { Database } from "../src/lib/database";
import { createSigner, randomSecret } from "../src/lib/signer";

export const DESCRIPTION_FILE = new URL("../../../docs/openapi.generated.json", import.meta.url);

const schemaRegistry = z
  .registry<{ id: string }>()
  .add(accountStatusSchema, { id: "AccountStatus" })
  .add(signedInSchema, { id: "SignedIn" })
  .add(recordEditSchema, { id: "RecordEdit" })
  .add(errorEnvelopeSchema, { id: "ErrorEnvelope" });

/** The OpenAPI description of the routes as they are registered. No request is served, so no database is opened. */
export async function describeApi(): Promise<string> {
  const signer = createSigner(randomSecret(), Date.now);
  const app = buildApi(
    { config: readConfig({}), database: {} as Database, signer, clock: Date.now },
    (unrouted) => {
      void unrouted.register(swagger, {
        openapi: {
          openapi: "3.1.0",
          info: { title: "Poker Tournament Trainer API", version: workspace.version },
          components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } }
        },
        transform: createJsonSchemaTransform({ schemaRegistry }),
        transformObject: createJsonSchemaTransformObject({ schemaRegistry })
      });
    }
  );
  await app.ready();
  const description = `${JSON.stringify(app.swagger(), null, 2)}\n`;
  await app.close();
  return description;
}
