import { addMonths } from "date-fns/addMonths";

import type { Entitlement } from "../../src/model/entitlement";
import type { Billing } from "../../src/services/billing";
import type { Clock } from "../../src/services/clock";
import type { KeyValueStore } from "../../src/services/services";
import { readSetting, type Setting, writeSetting } from "../../src/storage/setting";

const RECEIPT: Setting<Entitlement | null> = { key: "local-billing-receipt", initial: null };

/** Grants whatever is bought, at sample prices. Nothing renews, so `--today` can reach a lapsed subscription. */
export function localBilling(store: KeyValueStore, clock: Clock): Billing {
  return {
    offers: async () => [
      { id: "monthly", title: "Monthly", price: "$1.99" },
      { id: "yearly", title: "Yearly", price: "$17.99" },
    ],
    async purchase(productId) {
      const entitlement = {
        productId,
        active: true,
        expiresAt: addMonths(clock.now(), productId === "yearly" ? 12 : 1).getTime(),
      };
      await writeSetting(store, RECEIPT, entitlement);
      return entitlement;
    },
    restore: () => readSetting(store, RECEIPT),
    entitlement: () => readSetting(store, RECEIPT),
  };
}
