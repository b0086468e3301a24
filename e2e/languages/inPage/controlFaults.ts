import { CONTROL } from "../controls";
import type { Fault } from "./layoutFaults";
import { shownElements } from "./shown";

const LEAST_SIZE = 43.5;
// Its 13 columns cannot each be 44 wide on a phone.
const RANGE_GRID = "[data-testid=range-grid]";

/** Whatever takes a tap or the keyboard's focus, less the empty stops that keep focus inside a sheet. */
function actsAsControl(element: HTMLElement): boolean {
  if (element.closest("[aria-hidden=true]") || element.matches("[role=presentation]:empty")) return false;
  const startsPointer =
    getComputedStyle(element).cursor === "pointer" &&
    getComputedStyle(element.parentElement!).cursor !== "pointer";
  return element.matches(CONTROL) || element.getAttribute("tabindex") === "0" || startsPointer;
}

export function controlFaults(): Fault[] {
  return shownElements()
    .filter(actsAsControl)
    .flatMap((element) => {
      const label = (element.getAttribute("aria-label") ?? element.textContent ?? "").trim();
      const { width, height } = element.getBoundingClientRect();
      const isSmall = Math.min(width, height) < LEAST_SIZE && !element.closest(RANGE_GRID);
      const kinds = [
        !element.matches(CONTROL) && "control without a role",
        label === "" && "control without a label",
        isSmall && `control of only ${Math.round(width)}x${Math.round(height)}`
      ];
      return kinds.flatMap((kind) =>
        kind ? [{ kind, text: label || element.outerHTML.slice(0, 120) }] : []
      );
    });
}
