import { fibersAbove } from "./bundleHooks";
import { shownElements, textNodesOf } from "./shown";

const sizes = new CSSStyleSheet();

/** A phone honours these two props, which the web build drops. */
function allowedScale(element: Element, wanted: number): number {
  const limits = fibersAbove(element).map(({ memoizedProps: props }) =>
    props?.allowFontScaling === false ? 1 : Number(props?.maxFontSizeMultiplier) || Infinity
  );
  return Math.min(wanted, ...limits);
}

/** Does what a phone's text-size setting does: letters and lines grow, and boxes stay as styled. */
export function setTextSize(scale: number): void {
  document.adoptedStyleSheets = [sizes];
  sizes.replaceSync("");
  if (scale === 1) return;

  const rules = shownElements()
    .filter((element) => textNodesOf(element).length > 0 || element.matches("input, textarea"))
    // Text that ignores the setting must stay free to shrink with its box, as the table's does.
    .filter((element) => allowedScale(element, scale) > 1)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const allowed = allowedScale(element, scale);
      const grow = (size: string): string => (size === "normal" ? size : `${parseFloat(size) * allowed}px`);
      const name = `${fontSize} ${lineHeight} ${allowed}`;
      element.dataset.size = name;
      return `[data-size="${name}"] { font-size: ${grow(fontSize)} !important; line-height: ${grow(lineHeight)} !important }`;
    });
  sizes.replaceSync([...new Set(rules)].join("\n"));
}
