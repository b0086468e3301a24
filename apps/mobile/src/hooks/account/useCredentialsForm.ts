import { zodResolver } from "@hookform/resolvers/zod";
import { type Credentials, ENDPOINTS, type SignedIn } from "@trainer/shared/schemas";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";

import { type FailureCode, RequestFailure, failureCodeOf } from "@/api/requestFailure";
import { useLanguage } from "@/i18n";
import { thisDevice } from "@/services/account/thisDevice";

type EntryMode = "signIn" | "signUp";

export interface CredentialsForm {
  mode: EntryMode;
  switchMode: () => void;
  control: Control<Credentials>;
  focusPassword: () => void;
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  failure: FailureCode | null;
}

const FIELDS = ["email", "password"] as const;

/** Sign in and Sign up are one form, so that switching between them keeps what was typed. */
export function useCredentialsForm(onSignedIn: (reply: SignedIn) => Promise<void>): CredentialsForm {
  const { language } = useLanguage();
  const [mode, setMode] = useState<EntryMode>("signIn");
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const form = useForm<Credentials>({
    defaultValues: { email: "", password: "" },
    resolver: zodResolver(ENDPOINTS[mode].body)
  });

  function report(error: unknown) {
    const codes = error instanceof RequestFailure ? error.fields : {};
    const faulty = FIELDS.filter((field) => codes[field]);
    faulty.forEach((field) => form.setError(field, { message: codes[field] }));
    if (faulty.length === 0) setFailure(failureCodeOf(error));
  }

  const submit = form.handleSubmit((credentials) => {
    setFailure(null);
    const reply =
      mode === "signUp"
        ? thisDevice.send(ENDPOINTS.signUp, { ...credentials, locale: language })
        : thisDevice.send(ENDPOINTS.signIn, credentials);
    return reply.then(onSignedIn).catch(report);
  });

  function switchMode() {
    setMode(mode === "signIn" ? "signUp" : "signIn");
    setFailure(null);
    form.clearErrors();
  }

  const { isSubmitting } = form.formState;
  return {
    mode,
    switchMode,
    control: form.control,
    focusPassword: () => form.setFocus("password"),
    submit: () => void submit(),
    isSubmitting,
    failure
  };
}
