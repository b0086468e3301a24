import { type Prisma, PrismaClient } from "../generated/client";

export type Database = PrismaClient;
/** Inside a transaction, query only through this: on the embedded database any other query waits for it forever. */
export type Transaction = Prisma.TransactionClient;

export interface OpenDatabase {
  database: Database;
  close(): Promise<void>;
}

/** Work queues: for the embedded database's one connection, and on PostgreSQL for the pool or a user's row lock. */
export const QUEUE_WAIT_MS = 60_000;

export function connectPrisma(adapter: NonNullable<Prisma.PrismaClientOptions["adapter"]>): Database {
  return new PrismaClient({
    adapter,
    transactionOptions: { maxWait: QUEUE_WAIT_MS, timeout: QUEUE_WAIT_MS }
  });
}
