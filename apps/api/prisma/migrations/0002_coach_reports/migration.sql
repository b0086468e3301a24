CREATE TABLE "CoachReport" (
  "userId" UUID NOT NULL REFERENCES "User" ON DELETE CASCADE ON UPDATE CASCADE,
  "id" UUID NOT NULL,
  "kind" TEXT NOT NULL,
  "handIds" UUID[],
  "status" TEXT NOT NULL,
  "body" TEXT,
  "createdAt" TIMESTAMP(3) NOT NULL,
  "dueAt" TIMESTAMP(3) NOT NULL,
  "lease" UUID,
  PRIMARY KEY ("userId", "id")
);
CREATE INDEX "CoachReport_userId_createdAt_idx" ON "CoachReport" ("userId", "createdAt");
CREATE INDEX "CoachReport_status_dueAt_idx" ON "CoachReport" ("status", "dueAt");
