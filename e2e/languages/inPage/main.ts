// Bundled and run in the page before the app, where the walk reaches it as `inspector`.
import { componentsAbove, watchModules } from "./bundleHooks";
import { controlFaults } from "./controlFaults";
import { layoutFaults } from "./layoutFaults";
import { settled, shownTexts, topSheet } from "./shown";
import { setTextSize } from "./textSize";

function openSheets(componentNames: string[]): string[] {
  const sheet = topSheet();
  return sheet ? componentsAbove(sheet, componentNames) : [];
}

/** Months, weekdays and "PM" come from the browser and not from a catalog. */
function calendarWords(locale: string): string {
  const moments = Array.from({ length: 12 }, (_, month) => new Date(2027, month, 1, month * 2));
  return (["long", "short", "narrow"] as const)
    .map(
      (width) =>
        new Intl.DateTimeFormat(locale, {
          year: "numeric",
          month: width,
          weekday: width,
          day: "numeric",
          hour: "numeric"
        })
    )
    .flatMap((format) => moments.map((moment) => format.format(moment)))
    .join(" ");
}

const tools = {
  calendarWords,
  controlFaults,
  layoutFaults,
  openSheets,
  setTextSize,
  settled,
  shownTexts,
  watchModules
};

declare global {
  var inspector: typeof tools;
}
globalThis.inspector = tools;
