// The server applies prisma/migrations itself. A change here needs a migration that says the same in SQL.
generator client {
  provider     = "prisma-client"
  output       = "../src/generated"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
}

enum Plan {
  Free
  Pro
  AI
}

model User {
  id             String    @id @default(uuid()) @db.Uuid
  email          String    @unique
  passwordHash   String
  locale         String
  plan           Plan      @default(Free)
  planExpiresAt  DateTime?
  planRenews     Boolean   @default(false)
  /// The highest stamp among the user's records.
  lastStamp      BigInt    @default(0)
  lastCheckpoint String?   @db.Uuid
  createdAt      DateTime

  devices     DeviceToken[]
  signInCodes SignInCode[]
  usage       DailyUsage[]
  deals       Deal[]
  records     SyncedRecord[]
  checkpoints SyncCheckpoint[]
  reports     CoachReport[]
}

/// All that is left of a deleted account, so that its other devices can be told.
model DeletedUser {
  id String @id @db.Uuid
}

/// One signed-in device, with the hashes of its refresh token and of the one before it.
model DeviceToken {
  tokenHash    String   @id
  previousHash String?  @unique
  userId       String   @db.Uuid
  issuedAt     DateTime
  user         User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model SignInCode {
  codeHash    String   @id
  userId      String   @db.Uuid
  challenge   String
  redirectUri String
  expiresAt   DateTime
  user        User     @relation(fields: [userId], references: [id], onDelete: Cascade)
}

model SignInThrottle {
  /// A keyed hash of an email, an address or both.
  key       String   @id
  failures  Int
  expiresAt DateTime
}

model DailyUsage {
  userId    String   @db.Uuid
  utcDate   DateTime @db.Date
  soloHands Int
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, utcDate])
}

/// A deal that was allowed.
model Deal {
  userId String @db.Uuid
  id     String @db.Uuid
  user   User   @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
}

model SyncedRecord {
  userId       String   @db.Uuid
  kind         String
  id           String   @db.Uuid
  /// The record or its tombstone. Text, since jsonb refuses NUL and half a surrogate pair.
  json         String
  deleted      Boolean
  createdAt    DateTime
  /// The pull cursor: it rises strictly per user.
  stamp        BigInt
  /// Recent edits whose time was clamped, and whose retry would otherwise look new.
  clampedEdits String[] @db.Uuid
  user         User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, kind, id])
  @@unique([userId, stamp])
  @@index([userId, kind, deleted, createdAt, id])
}

/// One for each push that changed a record. It is random, so a restored database never makes a lost one again.
model SyncCheckpoint {
  userId String @db.Uuid
  id     String @db.Uuid
  user   User   @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
}

/// A report of the coach, and the job that makes it.
model CoachReport {
  userId    String   @db.Uuid
  id        String   @db.Uuid
  kind      String
  handIds   String[] @db.Uuid
  status    String
  /// JSON text, once the report is Done.
  body      String?
  createdAt DateTime
  /// A report that is still Pending by then has failed.
  dueAt     DateTime
  /// Set by the worker that took the job. Only its holder may finish it.
  lease     String?  @db.Uuid
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@id([userId, id])
  @@index([userId, createdAt])
  @@index([status, dueAt])
}
