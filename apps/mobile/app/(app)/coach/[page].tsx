import { Redirect, router, useLocalSearchParams, useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import { PlanGate } from "@/components/plans";
import { ReportView } from "@/screens/coach/ReportView";
import { reportKindOf } from "@/utilities/coach/reportLinks";
import { goBack } from "@/utilities/goBack";
import { drillLink } from "@/utilities/study/drillLink";

const leave = () => goBack("/coach");

export default function CoachReportRoute() {
  const { t } = useTranslation("coach");
  const navigation = useNavigation<{ setParams: (params: { report: string }) => void }>();
  const {
    page,
    hands = "",
    report
  } = useLocalSearchParams<{ page: string; hands?: string; report?: string }>();
  const kind = reportKindOf(page);
  if (!kind) return <Redirect href="/coach" />;

  return (
    <PlanGate feature="coach" title={t(`title.${kind}`)} onBack={leave}>
      <ReportView
        key={page + hands}
        kind={kind}
        handIds={hands.split(",").filter(Boolean)}
        reportId={report}
        // With the id in the address, a reload reopens the report instead of asking again.
        onAsked={(id) => navigation.setParams({ report: id })}
        onBack={leave}
        onReplay={(id, action) => router.navigate({ pathname: "/hand/[id]", params: { id, action } })}
        onDrill={(ids) => router.navigate(drillLink(ids))}
      />
    </PlanGate>
  );
}
