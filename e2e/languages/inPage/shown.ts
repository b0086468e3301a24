export const topSheet = (): Element | undefined => [...document.querySelectorAll("[aria-modal=true]")].at(-1);

/** The router keeps visited screens mounted under the current one, and hides them only from screen readers. */
function isOnCoveredScreen(element: Element): boolean {
  const hidden = element.closest("[aria-hidden=true]");
  if (!hidden) return false;
  const { width, height } = hidden.getBoundingClientRect();
  return (width >= innerWidth && height > innerHeight * 0.75) || isOnCoveredScreen(hidden.parentElement!);
}

/** What the user faces: the top sheet if one is open, else the screen. */
export function shownElements(): HTMLElement[] {
  return [...(topSheet() ?? document.body).querySelectorAll<HTMLElement>("*")].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !isOnCoveredScreen(element)
  );
}

export const textNodesOf = (element: Element): Text[] =>
  [...element.childNodes].filter((node): node is Text => node instanceof Text && node.data.trim() !== "");

const SPOKEN_ATTRIBUTES = ["aria-label", "aria-valuetext", "placeholder", "alt", "title"];

/** All that a person reads or hears. */
export function shownTexts(): string[] {
  const texts = shownElements().flatMap((element) => [
    ...textNodesOf(element).map((node) => node.data),
    ...SPOKEN_ATTRIBUTES.map((name) => element.getAttribute(name) ?? "")
  ]);
  return [...new Set([document.title, ...texts])].filter(Boolean);
}

const LEAST_ROUNDS = 4;
const LONGEST_RENDER_MS = 5000;

/** Resolves once the page has stopped changing, or soon in any case, since a table in play never stops. */
export async function settled(): Promise<void> {
  await document.fonts.ready;
  const giveUpAt = performance.now() + 1500;
  let changed = true;
  const observer = new MutationObserver(() => (changed = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  // A busy machine can spend all that time on one round, before a measured layout has had its turn.
  for (let round = 0; changed && (round < LEAST_ROUNDS || performance.now() < giveUpAt); round++) {
    changed = false;
    for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
    // A deferred render changes nothing for as many frames as it takes, but the page is not idle meanwhile.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: LONGEST_RENDER_MS }));
  }
  observer.disconnect();
}
