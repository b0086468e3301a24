CREATE TYPE "Plan" AS ENUM ('Free', 'Pro', 'AI');

CREATE TABLE "User" (
  "id" UUID PRIMARY KEY,
  "email" TEXT NOT NULL UNIQUE,
  "passwordHash" TEXT NOT NULL,
  "locale" TEXT NOT NULL,
  "plan" "Plan" NOT NULL DEFAULT 'Free',
  "planExpiresAt" TIMESTAMP(3),
  "planRenews" BOOLEAN NOT NULL DEFAULT false,
  "lastStamp" BIGINT NOT NULL DEFAULT 0,
  "createdAt" TIMESTAMP(3) NOT NULL
);

CREATE TABLE "DeletedUser" ("id" UUID PRIMARY KEY);

CREATE TABLE "DeviceToken" (
  "tokenHash" TEXT PRIMARY KEY,
  "previousHash" TEXT UNIQUE,
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "issuedAt" TIMESTAMP(3) NOT NULL
);
CREATE INDEX ON "DeviceToken" ("userId");

CREATE TABLE "SignInCode" (
  "codeHash" TEXT PRIMARY KEY,
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "challenge" TEXT NOT NULL,
  "redirectUri" TEXT NOT NULL,
  "expiresAt" TIMESTAMP(3) NOT NULL
);

CREATE TABLE "SignInThrottle" (
  "key" TEXT PRIMARY KEY,
  "failures" INTEGER NOT NULL,
  "expiresAt" TIMESTAMP(3) NOT NULL
);

CREATE TABLE "DailyUsage" (
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "utcDate" DATE NOT NULL,
  "soloHands" INTEGER NOT NULL,
  PRIMARY KEY ("userId", "utcDate")
);

CREATE TABLE "Deal" (
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "id" UUID NOT NULL,
  PRIMARY KEY ("userId", "id")
);

CREATE TABLE "SyncedRecord" (
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "kind" TEXT NOT NULL,
  "id" UUID NOT NULL,
  "json" TEXT NOT NULL,
  "deleted" BOOLEAN NOT NULL,
  "createdAt" TIMESTAMP(3) NOT NULL,
  "stamp" BIGINT NOT NULL,
  "clampedEdits" UUID[],
  PRIMARY KEY ("userId", "kind", "id")
);
CREATE UNIQUE INDEX ON "SyncedRecord" ("userId", "stamp");
CREATE INDEX ON "SyncedRecord" ("userId", "kind", "deleted", "createdAt", "id");

-- Judges and counts one deal under a lock on the user's row, in a single round trip because a player waits on it.
-- Returns no row for an unknown user.
CREATE FUNCTION take_deal(player UUID, deal UUID, moment TIMESTAMP, plans_renew BOOLEAN, free_limit INTEGER)
RETURNS TABLE (allowed BOOLEAN, used INTEGER, paid BOOLEAN) LANGUAGE plpgsql AS $$
BEGIN
  SELECT "plan" <> 'Free' AND ("planExpiresAt" > moment OR ("planRenews" AND plans_renew)) INTO paid
  FROM "User" WHERE "id" = player FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;

  allowed := true;
  INSERT INTO "Deal" VALUES (player, deal) ON CONFLICT DO NOTHING;
  IF FOUND AND NOT paid THEN
    INSERT INTO "DailyUsage" AS today VALUES (player, moment::DATE, 1)
    ON CONFLICT ("userId", "utcDate") DO UPDATE SET "soloHands" = today."soloHands" + 1
    WHERE today."soloHands" < free_limit RETURNING "soloHands" INTO used;
    allowed := FOUND;
    IF NOT allowed THEN DELETE FROM "Deal" WHERE "userId" = player AND "id" = deal; END IF;
  END IF;
  IF used IS NULL THEN
    used := COALESCE((SELECT "soloHands" FROM "DailyUsage" WHERE "userId" = player AND "utcDate" = moment::DATE), 0);
  END IF;
  RETURN NEXT;
END $$;
