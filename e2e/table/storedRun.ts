import { allInPrice } from "@trainer/engine/solver";
import { bettingOf, handLogOf, turnOf, type RunState } from "@trainer/engine/tournament";
import type { Page } from "playwright-core";

import type { Sitting } from "../../apps/mobile/src/utilities/table/sitting";
import type { User } from "../support/accounts";

const keyOf = (user: User) => `user/${user.signedIn.account.id}/v1/value/sitting`;

/** Reads the entry, after writing it if text is given. */
function exchange(page: Page, key: string, text?: string) {
  return page.evaluate(
    ([key, text]) =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open("poker-trainer");
        opening.onsuccess = () => {
          const transaction = opening.result.transaction("entries", "readwrite");
          const entries = transaction.objectStore("entries");
          if (text) entries.put(text, key);
          const reading = entries.get(key!);
          transaction.oncomplete = () => resolve(reading.result);
        };
      }),
    [key, text]
  );
}

export const storedSitting = async (page: Page, user: User): Promise<Sitting> =>
  JSON.parse(await exchange(page, keyOf(user)));

/** Opens the app as if it had been closed with this run on the device. */
export async function reopenWith(page: Page, user: User, sitting: Sitting, path = "/table") {
  await exchange(page, keyOf(user), JSON.stringify(sitting));
  await page.goto(path);
}

export const isHerosTurn = (run: RunState) => turnOf(run) === "hero";

/** The hero has yet to act, against a raise, with chips enough for any usual size. */
export function facesOpen(run: RunState) {
  if (!isHerosTurn(run)) return false;
  const { raiseCount, street, stacks, toAct, bigBlind, currentBet, wagers } = bettingOf(run);
  return (
    street === "preflop" &&
    raiseCount === 1 &&
    wagers[toAct] === 0 &&
    currentBet < 4 * bigBlind &&
    stacks[toAct] > 20 * bigBlind
  );
}

/** The hero closes the action against an all-in that the pay jumps make dearer. */
export function facesAllIn(run: RunState) {
  if (!isHerosTurn(run)) return false;
  const log = handLogOf(run);
  const price =
    log.board.length === 0 && bettingOf(run).liveCount === 2 && allInPrice(log, log.actions.length);
  return !!price && price.underIcm! > price.forChips + 0.05;
}
