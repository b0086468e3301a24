/** `exact` is good to about 1e-9 of each equity. `coarse` is good to about 1e-4 and takes half the time. */
export type IcmPrecision = "exact" | "coarse";

const GRID_SETTINGS = {
  exact: { tolerance: 1e-9, squeeze: 0.4 },
  coarse: { tolerance: 1e-4, squeeze: 1 }
};
/** The log time, in units of 1 / total chips, before which the points spread out. */
const ORIGIN = 0.5;

export interface TimeGrid {
  /** The integral ends once what it could still add is this small a share of the sum. */
  tolerance: number;
  pointAt: (index: number) => { time: number; weight: number };
}

/**
 * The trapezoid rule's points: even in log time, and ever wider apart towards time 0, where nothing happens yet.
 * More paid places make the last prize vanish more abruptly, so the step shrinks with their square root.
 */
export function timeGrid(totalChips: number, paidPlaces: number, precision: IcmPrecision): TimeGrid {
  const { tolerance, squeeze } = GRID_SETTINGS[precision];
  const decay = -Math.log(tolerance);
  const step = (2 * Math.PI) / Math.sqrt(2 * decay * paidPlaces + 0.5 * decay * decay);
  const earlyPoints = Math.floor(Math.log(decay + ORIGIN) / squeeze);
  const pointAt: TimeGrid["pointAt"] = (index) => {
    const position = index - earlyPoints;
    const pull = Math.exp(-squeeze * position);
    const time = Math.exp(ORIGIN + step * position - pull) / totalChips;
    return { time, weight: time * (step + squeeze * pull) };
  };
  return { tolerance, pointAt };
}
