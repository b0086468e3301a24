import { APP_REDIRECT_URI } from "@trainer/shared/schemas";

/** Android hands the hosted sign-in's redirect to the router too, which must stay on the screen that awaits it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(APP_REDIRECT_URI) ? null : path;
}
