import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ScenarioReading } from "@trainer/shared/scenarioText";
import { ENDPOINTS } from "@trainer/shared/schemas";
import { useEffect } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { useLanguage } from "@/i18n";
import { useWorkspace } from "@/providers/WorkspaceProvider";

const formSchema = ENDPOINTS.readScenario.body.pick({ text: true });
type RequestForm = { text: string };

/** The last request of each signed-in user, so that leaving the screen loses nothing. */
const lastRequests = new WeakMap<object, string>();

export interface ScenarioRequest {
  control: Control<RequestForm>;
  isBlank: boolean;
  setText: (text: string) => void;
  read: () => void;
  isReading: boolean;
  error: Error | null;
  /** Null once the text has changed, so that an old reading is never dealt. */
  reading: ScenarioReading | null;
}

export function useScenarioRequest(): ScenarioRequest {
  const workspace = useWorkspace();
  const { language } = useLanguage();
  const { control, handleSubmit, setValue } = useForm<RequestForm>({
    resolver: zodResolver(formSchema),
    defaultValues: { text: lastRequests.get(workspace) ?? "" }
  });
  const typed = useWatch({ control, name: "text" });
  useEffect(() => void lastRequests.set(workspace, typed), [workspace, typed]);

  const { mutate, data, variables, isPending, error } = useMutation({
    mutationFn: ({ text }: RequestForm) => workspace.request(ENDPOINTS.readScenario, { text, language }),
    onMutate: () => Keyboard.dismiss()
  });

  return {
    control,
    isBlank: typed.trim() === "",
    setText: (text) => setValue("text", text, { shouldValidate: true }),
    read: () => void handleSubmit((form) => mutate(form))(),
    isReading: isPending,
    error,
    reading: data && variables.text === typed.trim() ? data : null
  };
}
