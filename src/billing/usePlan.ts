import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { accountSession } from "../account/session";
import { useForeground } from "../hooks/useForeground";
import { useRuntime } from "../hooks/useRuntime";
import { formatInstant } from "../model/day";
import { grants } from "../model/entitlement";
import { findEntitlement } from "./subscription";

export const PLAN_KEY = "plan";

type Plan = { subscribed: boolean; summary: string };

export function usePlan(): Plan | undefined {
  const runtime = useRuntime();
  const uid = useStore(accountSession(runtime).state, ({ user }) => user?.uid);
  const { data, refetch } = useQuery({
    queryKey: [PLAN_KEY, uid],
    queryFn: async (): Promise<Plan> => {
      const entitlement = await findEntitlement(runtime);
      const subscribed = grants(entitlement, runtime.clock.now());
      const end =
        entitlement?.active && entitlement.expiresAt
          ? formatInstant(entitlement.expiresAt, "d MMM yyyy")
          : null;
      if (subscribed)
        return { subscribed, summary: end ? `Subscribed until ${end}` : "Subscribed" };
      return {
        subscribed,
        summary: end ? `Free plan. Your subscription ended on ${end}` : "Free plan",
      };
    },
  });
  useForeground(refetch);
  return data;
}
