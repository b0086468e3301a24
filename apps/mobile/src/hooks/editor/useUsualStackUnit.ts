import { stackUnitSchema, type HandFields } from "@/utilities/editor/handDraft";

import { useUserValue } from "../records/useUserValue";

/** A saved hand holds only chips, so the unit that the player thinks in is remembered apart. */
export const useUsualStackUnit = (): ReturnType<typeof useUserValue<HandFields["stackUnit"]>> =>
  useUserValue("stackUnit", stackUnitSchema);
