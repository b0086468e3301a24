import { Redirect, useIsFocused } from "expo-router";
import { useDeferredValue } from "react";

import { useSitting } from "@/hooks/table/useSitting";
import { PendingScreen } from "@/screens/table/PendingScreen";
import { TableView } from "@/screens/table/TableView";
import { goBack } from "@/utilities/goBack";

const leave = () => goBack("/");

export default function TableRoute() {
  // A tap is answered first, and the table is redrawn in a render that yields to the next one.
  const { value: sitting, isLoading, writeFailed } = useDeferredValue(useSitting());
  const isCovered = !useIsFocused();
  if (isLoading) return <PendingScreen />;
  if (sitting?.run.state !== "Active") return <Redirect href="/run-summary" />;
  return <TableView key={sitting.id} {...{ sitting, writeFailed, isCovered }} onBack={leave} />;
}
