import { dealHand, type RunState } from "@trainer/engine/tournament";
import { useEffect, useState } from "react";

import { newId } from "@/services/newId";
import type { DealAnswer } from "@/services/plans/dealPermit";
import { secureRandom } from "@/services/secureRandom";
import type { Sitting } from "@/utilities/table/sitting";

import { useAccount } from "../account/useAccount";
import { useDealPermit } from "../plans/useDealPermit";
import { useSittingChange } from "./useSitting";

export interface Dealer {
  refusal: Exclude<DealAnswer, "allowed"> | null;
  /** The upgrade prompt opens once for each refusal at the limit. */
  isPrompting: boolean;
  closePrompt: () => void;
  retry: () => void;
}

export const dealNext = (run: RunState): Partial<Sitting> => ({
  run: dealHand(run, secureRandom),
  nextDealId: newId()
});

/** Deals the next hand as soon as it is wanted and permitted. A change of plan asks afresh. */
export function useDealer({ run, nextDealId }: Sitting, isWanted: boolean): Dealer {
  const askPermit = useDealPermit();
  const change = useSittingChange();
  const { plan } = useAccount();
  const [refused, setRefused] = useState<{ question: string; refusal: Dealer["refusal"]; isRead?: true }>();
  const question = `${nextDealId} ${plan}`;
  const refusal = refused?.question === question ? refused.refusal : null;

  useEffect(() => {
    if (!isWanted || refusal) return;
    let isCurrent = true;
    void askPermit(nextDealId).then((answer) => {
      if (!isCurrent) return;
      if (answer === "allowed") change(run, (now) => dealNext(now.run));
      else setRefused({ question, refusal: answer });
    });
    return () => {
      isCurrent = false;
    };
  }, [askPermit, change, isWanted, nextDealId, question, refusal, run]);

  return {
    refusal,
    isPrompting: refusal === "limit" && !refused?.isRead,
    closePrompt: () => setRefused({ question, refusal, isRead: true }),
    retry: () => setRefused(undefined)
  };
}
