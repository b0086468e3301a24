import { useMutation } from "@tanstack/react-query";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import type * as ExportFiles from "@/services/export/exportFiles";
import { shareFile } from "@/services/export/shareFile";

interface Exporter {
  start: (choice: ExportFiles.ExportChoice) => void;
  running: ExportFiles.ExportChoice | null;
  outcome: "complete" | "deviceOnly" | "failed" | null;
}

export function useExport(): Exporter {
  const workspace = useWorkspace();
  const { mutate, isPending, variables, data, isError } = useMutation({
    async mutationFn(choice: ExportFiles.ExportChoice) {
      // The CSV writer is slow to start. `import()` would fetch it on the web, which fails offline.
      const { makeExportFile }: typeof ExportFiles = require("@/services/export/exportFiles");
      const file = await makeExportFile(workspace, choice);
      await shareFile(file);
      return file.isComplete ? "complete" : "deviceOnly";
    }
  });
  return {
    start: mutate,
    running: isPending ? variables : null,
    outcome: isError ? "failed" : (data ?? null)
  };
}
