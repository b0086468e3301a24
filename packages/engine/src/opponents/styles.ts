export const PLAY_STYLES = ["tight", "solid", "loose", "aggressive"] as const;
export type PlayStyle = (typeof PLAY_STYLES)[number];

/** How a style leans away from solid play. The factors scale the odds that a hand is played that way. */
export interface Traits {
  openFactor: number;
  /** An opening raise at deep stacks, in big blinds. */
  openSize: number;
  /** The weakest share of the opening range, which is limped instead. */
  limpShare: number;
  shoveFactor: number;
  callFactor: number;
  /** Equity that it wants beyond the price of a call. */
  callMargin: number;
  /** Equity that it wants beyond the usual before it bets or raises for value. */
  valueMargin: number;
  bluffFactor: number;
}

export const TRAITS: Record<PlayStyle, Traits> = {
  tight: {
    openFactor: 0.6,
    openSize: 2.5,
    limpShare: 0,
    shoveFactor: 0.55,
    callFactor: 0.75,
    callMargin: 0.03,
    valueMargin: 0.03,
    bluffFactor: 0.4
  },
  solid: {
    openFactor: 1,
    openSize: 2.2,
    limpShare: 0,
    shoveFactor: 1,
    callFactor: 1,
    callMargin: 0,
    valueMargin: 0,
    bluffFactor: 1
  },
  loose: {
    openFactor: 2,
    openSize: 2.5,
    limpShare: 0.6,
    shoveFactor: 1,
    callFactor: 1.6,
    callMargin: -0.06,
    valueMargin: 0.05,
    bluffFactor: 0.5
  },
  aggressive: {
    openFactor: 1.75,
    openSize: 2.2,
    limpShare: 0,
    shoveFactor: 1.8,
    callFactor: 1.1,
    callMargin: 0,
    valueMargin: -0.04,
    bluffFactor: 1.7
  }
};
