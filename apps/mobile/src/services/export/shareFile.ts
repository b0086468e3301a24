import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ExportFile } from "./exportFiles";

const folder = (): Directory => new Directory(Paths.cache, "exports");

/** A shared file must outlive the share sheet, since Android's apps read it later. */
export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}

export async function shareFile({ name, mimeType, text }: ExportFile): Promise<void> {
  removeSharedFiles();
  const file = new File(folder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
