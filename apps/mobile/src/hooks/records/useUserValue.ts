import type { z } from "zod";

import { useWorkspace } from "@/providers/WorkspaceProvider";
import type { StoredValue, ValueState } from "@/storage/storedValues";

import { useSignal } from "../useSignal";

/** A value of this user's that stays on this device, such as a draft. One that fails `schema` reads as null. */
export function useUserValue<Value>(
  name: string,
  schema: z.ZodType<Value>
): ValueState<Value> & Pick<StoredValue<Value>, "set"> {
  const stored = useWorkspace().values(name, schema);
  return { ...useSignal(stored.state), set: stored.set };
}
