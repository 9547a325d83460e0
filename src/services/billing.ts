import type { Entitlement } from "../model/entitlement";

type Offer = { id: string; title: string; price: string };

/** The app stores' billing. A purchase that the user backs out of rejects with a "cancelled" Failure. */
export type Billing = {
  offers(): Promise<Offer[]>;
  purchase(id: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  entitlement(): Promise<Entitlement | null>;
};
