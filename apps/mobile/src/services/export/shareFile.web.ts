import type { ExportFile } from "./exportFiles";

let sharedUrl = "";

export function removeSharedFiles(): void {
  URL.revokeObjectURL(sharedUrl);
}

export async function shareFile({ name, mimeType, text }: ExportFile): Promise<void> {
  removeSharedFiles();
  sharedUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: sharedUrl, download: name }).click();
}
