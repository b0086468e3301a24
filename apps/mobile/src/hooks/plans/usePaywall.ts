import { useMutation, useQuery } from "@tanstack/react-query";
import type { PaidPlan } from "@trainer/shared/schemas";
import { useState } from "react";

import { type FailureCode, failureCodeOf } from "@/api/requestFailure";
import { useWorkspace } from "@/providers/WorkspaceProvider";
import { type Billing, type Entitlement, type PlanOffer, localBilling } from "@/services/plans/billing";

import { useSignal } from "../useSignal";

export type BillingOutcome = Awaited<ReturnType<Billing["purchase" | "restore" | "stopRenewal"]>>;

interface Checkout {
  plan: PaidPlan;
  answer: (agreed: boolean) => void;
}

export interface Paywall {
  entitlement: Entitlement;
  /** Null until the server has said what it offers. */
  offers: PlanOffer[] | null;
  offersFailure: FailureCode | null;
  retryOffers: () => void;
  checkout: Checkout | null;
  purchase: (plan: PaidPlan) => void;
  restore: () => void;
  stopRenewal: () => void;
  isBusy: boolean;
  outcome: BillingOutcome | null;
  failure: FailureCode | null;
}

export function usePaywall(): Paywall {
  const workspace = useWorkspace();
  const [checkout, setCheckout] = useState<Checkout | null>(null);
  const billing = localBilling(workspace, (plan) =>
    new Promise<boolean>((answer) => setCheckout({ plan, answer })).finally(() => setCheckout(null))
  );
  const offers = useQuery({ queryKey: ["offers"], queryFn: () => billing.getPlans() });
  const action = useMutation({ mutationFn: (act: () => Promise<BillingOutcome>) => act() });
  // The entitlement is read afresh whenever the account changes.
  useSignal(workspace.account.standing);

  return {
    entitlement: billing.currentEntitlement(),
    offers: offers.data ?? null,
    offersFailure: offers.error && !offers.data ? failureCodeOf(offers.error) : null,
    retryOffers: () => void offers.refetch(),
    checkout,
    purchase: (plan) => action.mutate(() => billing.purchase(plan)),
    restore: () => action.mutate(() => billing.restore()),
    stopRenewal: () => action.mutate(() => billing.stopRenewal()),
    isBusy: action.isPending,
    outcome: action.data ?? null,
    failure: action.error && failureCodeOf(action.error)
  };
}
