import type { ReactElement } from "react";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  open: boolean;
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

export function ConfirmSheet({
  open,
  title,
  detail,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Sheet
      open={open}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            kind={destructive ? "danger" : "primary"}
            busy={busy}
            onPress={open ? onConfirm : undefined}
          />
          <Button label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Text tone="second">{detail}</Text>
    </Sheet>
  );
}
