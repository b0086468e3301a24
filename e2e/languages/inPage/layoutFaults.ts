import { shownElements, textNodesOf } from "./shown";

export interface Fault {
  kind: string;
  text: string;
}

type Box = Pick<DOMRect, "left" | "right" | "top" | "bottom">;

/** The ink of one line of text, and the scrolling area that it moves with. */
interface Line {
  element: HTMLElement;
  box: Box;
  scroller: Element | undefined;
}

const SLACK = 1;
const AXES = [
  { overflow: "overflowX", start: "left", end: "right" },
  { overflow: "overflowY", start: "top", end: "bottom" }
] as const;
type Axis = (typeof AXES)[number];

const lineage = (element: Element | null): Element[] =>
  element && element !== document.body ? [element, ...lineage(element.parentElement)] : [];
const scrolls = (style: CSSStyleDeclaration, axis: Axis): boolean => /auto|scroll/.test(style[axis.overflow]);
const pokesOut = (inner: Box, outer: Box, { start, end }: Axis): boolean =>
  inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK;
const isPainted = (style: CSSStyleDeclaration): boolean =>
  parseFloat(style.borderLeftWidth) > 0 || style.backgroundColor !== "rgba(0, 0, 0, 0)";

function rectsOf(node: Text, start: number, length: number): DOMRect[] {
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, start + length);
  return [...range.getClientRects()].filter(({ width }) => width > 0);
}

function linesOf(element: HTMLElement): Line[] {
  // A line's rectangle includes the font's empty margins, which may rightly overlap the next line's.
  const halfInk = parseFloat(getComputedStyle(element).fontSize) * 0.4;
  const scroller = lineage(element).find((above) =>
    AXES.some((axis) => scrolls(getComputedStyle(above), axis))
  );
  // Word by word, because the space at which a line wraps hangs outside its box.
  return textNodesOf(element)
    .flatMap((node) =>
      [...node.data.matchAll(/\S+/g)].flatMap((word) => rectsOf(node, word.index, word[0].length))
    )
    .map(({ left, right, top, bottom }) => {
      const middle = (top + bottom) / 2;
      return { element, scroller, box: { left, right, top: middle - halfInk, bottom: middle + halfInk } };
    });
}

function escapeOf({ element, box }: Line, axis: Axis): string | null {
  let inFlow = true;
  for (const above of lineage(element)) {
    const style = getComputedStyle(above);
    if (scrolls(style, axis)) return null;
    if (style.display !== "contents" && pokesOut(box, above.getBoundingClientRect(), axis)) {
      if (style[axis.overflow] !== "visible") return above === element ? "truncated" : "clipped";
      if (inFlow && isPainted(style)) return "overflows its box";
    }
    // What is placed by hand, such as a badge on a corner, may stand outside its parent.
    inFlow &&= style.position !== "absolute";
  }
  return pokesOut(box, new DOMRect(0, 0, innerWidth, innerHeight), axis) ? "off the screen" : null;
}

const breaksAWord = (element: HTMLElement): boolean =>
  textNodesOf(element).some((node) =>
    [...node.data.matchAll(/\p{Script=Latin}{2,}|\d[\d.,]*\d/gu)].some(
      (word) => new Set(rectsOf(node, word.index, word[0].length).map(({ top }) => top)).size > 1
    )
  );

/** The range grid draws the name of a part-filled cell twice in one place, in a colour for each ground. */
const isTwoTone = (first: Element, second: Element): boolean =>
  first instanceof SVGTextElement &&
  first.textContent === second.textContent &&
  ["x", "y"].every((name) => first.getAttribute(name) === second.getAttribute(name));

function overlap(first: Line, second: Line): boolean {
  if (first.element === second.element || isTwoTone(first.element, second.element)) return false;
  // Text that has scrolled under a header or a footer is hidden there, not overlapping.
  const windows = first.scroller === second.scroller ? [] : [first.scroller, second.scroller];
  const meet = (boxes: Box[]): boolean =>
    AXES.every(
      ({ start, end }) =>
        Math.min(...boxes.map((box) => box[end])) - Math.max(...boxes.map((box) => box[start])) > SLACK
    );
  const boxes = [first.box, second.box];
  return meet(boxes) && meet([...boxes, ...windows.flatMap((area) => area?.getBoundingClientRect() ?? [])]);
}

export function layoutFaults(): Fault[] {
  const elements = shownElements().filter((element) => textNodesOf(element).length > 0);
  const lines = elements.flatMap(linesOf);
  const fault = (kind: string, element: Element): Fault => ({ kind, text: element.textContent ?? "" });
  const escapes = (line: Line): Fault[] =>
    AXES.flatMap((axis) => escapeOf(line, axis) ?? []).map((kind) => fault(kind, line.element));
  // The part that an ellipsis stands for still has a place, but is not drawn.
  const whole = lines.filter((line) => !escapes(line).some(({ kind }) => kind === "truncated"));
  // A chart's clipped copy of a label recolours the label under it.
  const drawn = whole.filter(({ element }) => !element.closest("svg [clip-path]"));

  return [
    ...lines.flatMap(escapes),
    ...elements.filter(breaksAWord).map((element) => fault("word broken across lines", element)),
    ...drawn.flatMap((line, index) =>
      drawn
        .slice(index + 1)
        .filter((other) => overlap(line, other))
        .map((other) => fault(`overlaps "${other.element.textContent}"`, line.element))
    )
  ];
}
