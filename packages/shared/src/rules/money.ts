import Decimal from "decimal.js";

import type { RecordDraft } from "../schemas";

type SessionMoney = Pick<RecordDraft<"session">, "type" | "currency" | "buyIn" | "entries" | "payout">;

/** Amounts are two-decimal strings. */
export interface MoneyResult {
  cost: string;
  payout: string;
  net: string;
  /** Net over cost as a fraction, for tournaments only: a cash buy-in is not a price. Null if they cost nothing. */
  roi: number | null;
}

export interface CurrencyTotal extends MoneyResult {
  currency: string;
  sessions: number;
}

function sumsOf(sessions: readonly SessionMoney[]): { cost: Decimal; payout: Decimal } {
  return sessions.reduce(
    (sums, session) => ({
      cost: sums.cost.plus(Decimal.mul(session.buyIn, session.entries)),
      payout: sums.payout.plus(session.payout)
    }),
    { cost: new Decimal(0), payout: new Decimal(0) }
  );
}

function resultOf(sessions: readonly SessionMoney[]): MoneyResult {
  const { cost, payout } = sumsOf(sessions);
  const tournaments = sumsOf(sessions.filter(({ type }) => type !== "Cash"));
  return {
    cost: cost.toFixed(2),
    payout: payout.toFixed(2),
    net: payout.minus(cost).toFixed(2),
    roi: tournaments.cost.isZero() ? null : tournaments.payout.div(tournaments.cost).minus(1).toNumber()
  };
}

export function sessionResult(session: SessionMoney): MoneyResult {
  return resultOf([session]);
}

/** One total for each currency, the most played first. Currencies are never added together. */
export function totalsByCurrency(sessions: readonly SessionMoney[]): CurrencyTotal[] {
  return [...new Set(sessions.map(({ currency }) => currency))]
    .sort()
    .map((currency) => {
      const played = sessions.filter((session) => session.currency === currency);
      return { currency, sessions: played.length, ...resultOf(played) };
    })
    .sort((a, b) => b.sessions - a.sessions);
}

/** A decimal ("110", "99.5") in the two-decimal form that records hold. */
export function toMoney(amount: string | number): string {
  return new Decimal(amount).toFixed(2);
}

/** A cash hand's whole minor units as a two-decimal amount. */
export function moneyOfMinorUnits(minorUnits: number): string {
  return Decimal.div(minorUnits, 100).toFixed(2);
}
