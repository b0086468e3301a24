import { setStringAsync } from "expo-clipboard";

/** Most desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<"shared" | "copied"> {
  if (!(await setStringAsync(text))) throw new Error("The browser refused the clipboard");
  return "copied";
}
