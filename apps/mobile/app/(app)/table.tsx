import { Redirect, useIsFocused } from "expo-router";

import { useSitting } from "@/hooks/table/useSitting";
import { PendingScreen } from "@/screens/table/PendingScreen";
import { TableView } from "@/screens/table/TableView";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/");

export default function TableRoute() {
  const { value: sitting, isLoading, writeFailed } = useSitting();
  const isCovered = !useIsFocused();
  if (isLoading) return <PendingScreen />;
  if (sitting?.run.state !== "Active") return <Redirect href="/run-summary" />;
  return <TableView key={sitting.id} {...{ sitting, writeFailed, isCovered }} onBack={leave} />;
}
