import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { useAction } from "../hooks/useAction";
import { useOnline } from "../hooks/useOnline";
import { useRuntime } from "../hooks/useRuntime";
import { type Entitlement, grants } from "../model/entitlement";
import { isFailure, messageOf } from "../model/failure";
import type { Billing } from "../services/billing";
import { PLAN_KEY } from "./usePlan";

type Props = { onSubscribed?(): void };

export function Offers(props: Props): ReactElement {
  const { billing } = useRuntime();
  const online = useOnline();
  if (!billing) return <Banner text="Subscriptions are not available yet." />;
  if (!online)
    return <Banner icon="wifi-off" text="Connect to subscribe or to restore purchases." />;
  return <StoreOffers {...props} billing={billing} />;
}

function StoreOffers({ billing, onSubscribed }: Props & { billing: Billing }): ReactElement {
  const { clock, queries, toasts } = useRuntime();
  const [problem, setProblem] = useState<string | null>(null);
  const offers = useQuery({ queryKey: ["offers"], queryFn: () => billing.offers() });
  const obtain = useAction(
    async (request: () => Promise<Entitlement | null>) => {
      setProblem(null);
      if (!grants(await request(), clock.now()))
        return setProblem("The store has no active subscription for you.");
      await queries.invalidateQueries({ queryKey: [PLAN_KEY] });
      toasts.show("You are subscribed");
      onSubscribed?.();
    },
    (error) =>
      setProblem(
        isFailure(error, "cancelled")
          ? null
          : `The purchase did not go through. ${messageOf(error)}`,
      ),
  );

  return (
    <>
      {(offers.isPending || obtain.busy) && <Banner busy text="Waiting for the store…" />}
      {offers.error && (
        <Banner
          tone="danger"
          text={`The offers could not be loaded. ${offers.error.message}`}
          action={{ label: "Retry", run: offers.refetch }}
        />
      )}
      {problem !== null && <Banner tone="danger" text={problem} />}
      {offers.data?.map(({ id, title, price }) => (
        <Button
          key={id}
          kind="primary"
          label={`Buy ${title} · ${price}`}
          disabled={obtain.busy}
          onPress={() => obtain.run(() => billing.purchase(id))}
        />
      ))}
      <Button
        label="Restore purchases"
        disabled={obtain.busy}
        onPress={() => obtain.run(() => billing.restore())}
      />
    </>
  );
}
