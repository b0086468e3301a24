/** The drill that deals these saved scenarios in turn. Plain `/drill` deals random ones. */
export const drillLink = (scenarioIds: readonly string[]): `/drill?scenarios=${string}` =>
  `/drill?scenarios=${scenarioIds.join(",")}`;

export const scenarioIdsOf = (parameter: string): string[] => parameter.split(",").filter(Boolean);
