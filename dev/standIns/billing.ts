import { addMonths } from "date-fns";

import type { Entitlement } from "../../src/model/entitlement";
import { Failure } from "../../src/model/failure";
import type { Billing } from "../../src/services/billing";
import type { Clock } from "../../src/services/clock";
import type { Network } from "../../src/services/network";
import type { KeyValueStore } from "../../src/services/services";
import { readSetting, type Setting, writeSetting } from "../../src/storage/setting";

const RECEIPT: Setting<Entitlement | null> = { key: "local-billing-receipt", initial: null };

export function localBilling(store: KeyValueStore, clock: Clock, network: Network): Billing {
  return {
    offers: async () => [{ id: "monthly", title: "Monthly", price: "$1.99 a month" }],
    async purchase(productId) {
      if (!network.isOnline()) throw new Failure("offline", "You are offline.");
      const entitlement = {
        productId,
        active: true,
        expiresAt: addMonths(clock.now(), 1).getTime(),
      };
      await writeSetting(store, RECEIPT, entitlement);
      return entitlement;
    },
    restore: () => readSetting(store, RECEIPT),
    entitlement: () => readSetting(store, RECEIPT),
  };
}
