import type { ScenarioReading } from "@trainer/shared/scenarioText";
import { useTranslation } from "react-i18next";

import { AppText, Notice, Panel } from "@/components/kit";
import { ScenarioFaultList } from "@/components/study/ScenarioFaultList";
import { ScenarioSummary } from "@/components/study/ScenarioSummary";
import { useFormat } from "@/i18n";

/** What the coach made of a request, with whatever stops it from being dealt first. */
export function ReadingPanels({ scenario, assumed, unplaced, faults }: ScenarioReading) {
  const { t } = useTranslation("coach");
  const format = useFormat();
  const quoted = unplaced.map((words) => t("scenario.quoted", { words }));

  return (
    <>
      {faults.length > 0 && (
        <>
          <AppText bold>{t("scenario.rejected")}</AppText>
          <ScenarioFaultList faults={faults} />
        </>
      )}
      {quoted.length > 0 && (
        <Notice kind="warning" message={t("scenario.unplaced", { words: format.list(quoted) })} />
      )}
      {scenario && (
        <Panel title={t("scenario.understood")}>
          <ScenarioSummary scenario={scenario} />
        </Panel>
      )}
      {assumed.length > 0 && (
        <Panel title={t("scenario.assumedTitle")}>
          {assumed.map((assumption) => (
            <AppText key={assumption} variant="small">
              {t(`scenario.assumed.${assumption}`)}
            </AppText>
          ))}
        </Panel>
      )}
    </>
  );
}
