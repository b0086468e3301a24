DROP FUNCTION take_deal;

-- Judges and counts one deal under a lock on the user's row, in a single round trip because a player waits on it.
-- Returns null for an unknown user. One value is a tenth quicker to fetch than a row of three.
CREATE FUNCTION take_deal(player UUID, deal UUID, moment TIMESTAMP, plans_renew BOOLEAN, free_limit INTEGER)
RETURNS JSON LANGUAGE plpgsql AS $$
DECLARE
  allowed BOOLEAN := true;
  used INTEGER;
  paid BOOLEAN;
BEGIN
  SELECT "plan" <> 'Free' AND ("planExpiresAt" > moment OR ("planRenews" AND plans_renew)) INTO paid
  FROM "User" WHERE "id" = player FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN NULL; END IF;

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
  RETURN json_build_object('allowed', allowed, 'used', used, 'paid', paid);
END $$;
