import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { useRuntime } from "../hooks/useRuntime";
import { Offers } from "./Offers";
import { purchasePrompt } from "./subscription";

export function PurchaseSheet(): ReactElement {
  const prompt = purchasePrompt(useRuntime());
  const { open, reason } = useStore(prompt);
  const close = (): void => prompt.setState({ open: false });
  return (
    <Sheet open={open} title="Subscribe for more" onClose={close}>
      <Text tone="second">
        {reason} A subscription lifts every limit, and all that you have stays if it ends.
      </Text>
      <Offers onSubscribed={close} />
    </Sheet>
  );
}
