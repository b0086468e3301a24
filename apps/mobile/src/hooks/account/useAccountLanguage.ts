import { useEffect, useRef } from "react";

import { useLanguage } from "@/i18n";
import type { Workspace } from "@/services/workspace";

import { useSignal } from "../useSignal";

/** Keeps the app's language and the account's the same, whichever of them changes. */
export function useAccountLanguage({ account, sync }: Workspace): void {
  const { choice, setLanguage } = useLanguage();
  const { locale } = useSignal(account.standing).account;
  const agreed = useRef(choice);

  useEffect(() => {
    if (choice === null || choice === agreed.current) return;
    agreed.current = choice;
    account.chooseLocale(choice);
    sync.soon();
  }, [choice, account, sync]);

  useEffect(() => {
    agreed.current = locale;
    setLanguage(locale);
  }, [locale, setLanguage]);
}
