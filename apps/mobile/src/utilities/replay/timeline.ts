import {
  heroDecisions,
  replayHand,
  type HandLog,
  type HeroDecision,
  type Street,
  type TableFrame
} from "@trainer/engine/betting";

/** A place that the street buttons stop at. */
export interface Chapter {
  name: Street | "result";
  step: number;
}

export interface TimedDecision extends HeroDecision {
  /** The step that shows the hero's action. The one before it shows the choice still open. */
  step: number;
}

export interface Timeline {
  /** From the moment that the blinds are in: nobody wants to step through nine antes. */
  steps: TableFrame[];
  chapters: Chapter[];
  decisions: TimedDecision[];
}

export const stepOfAction = (steps: TableFrame[], actionIndex: number): number =>
  steps.findIndex(({ event }) => event.kind === "action" && event.actionIndex === actionIndex);

/** The log must pass `validateHand`. */
export function timelineOf(log: HandLog): Timeline {
  const { frames } = replayHand(log);
  const steps = frames.slice(frames.filter(({ event }) => event.kind === "post").length);

  const chapters: Chapter[] = [{ name: "preflop", step: 0 }];
  for (const [step, { event }] of steps.entries()) {
    if (event.kind === "deal") chapters.push({ name: event.street, step });
    else if (step === steps.length - 1) chapters.push({ name: "result", step });
  }
  const decisions = heroDecisions(log).map((decision) => ({
    ...decision,
    step: stepOfAction(steps, decision.actionIndex)
  }));
  return { steps, chapters, decisions };
}

export const chapterAt = ({ chapters }: Timeline, step: number): Chapter =>
  chapters.filter((chapter) => chapter.step <= step).pop() ?? chapters[0];

export const nextChapterStep = ({ chapters, steps }: Timeline, step: number): number =>
  chapters.find((chapter) => chapter.step > step)?.step ?? steps.length - 1;

/** As on a music player: the start of this street, or from there the street before. */
export const previousChapterStep = (timeline: Timeline, step: number): number =>
  chapterAt(timeline, step - 1).step;

/** The decision that a step leads up to or shows. */
export const decisionAt = ({ decisions }: Timeline, step: number): TimedDecision | undefined =>
  decisions.find((decision) => decision.step === step || decision.step === step + 1);

/** The next marked decision, going round to the first after the last. */
export function nextMarkStep(
  { decisions }: Timeline,
  marks: readonly { actionIndex: number }[],
  step: number
): number | undefined {
  const marked = decisions.filter(({ actionIndex }) =>
    marks.some((mark) => mark.actionIndex === actionIndex)
  );
  return (marked.find((decision) => decision.step > step) ?? marked[0])?.step;
}
