import { type Prisma, PrismaClient } from "../generated/client";

export type Database = PrismaClient;
/** Inside a transaction, query only through this: on the embedded database any other query waits for it forever. */
export type Transaction = Prisma.TransactionClient;

export interface OpenDatabase {
  database: Database;
  close(): Promise<void>;
}

export function connectPrisma(adapter: NonNullable<Prisma.PrismaClientOptions["adapter"]>): Database {
  // Transactions queue: behind each other on the embedded database, and behind a user's row lock on PostgreSQL.
  return new PrismaClient({ adapter, transactionOptions: { maxWait: 30_000, timeout: 30_000 } });
}
