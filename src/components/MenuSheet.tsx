import type { ReactElement } from "react";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export type MenuItem = {
  label: string;
  icon: IconName;
  destructive?: boolean;
  disabled?: boolean;
  run(): unknown;
};

type Props = { open: boolean; title: string; items: (MenuItem | false)[]; onClose(): void };

/** A list of actions that closes as one is chosen. */
export function MenuSheet({ open, title, items, onClose }: Props): ReactElement {
  function choose({ run }: MenuItem): void {
    if (!open) return;
    onClose();
    run();
  }

  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <Card>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                tone={item.destructive ? "danger" : undefined}
                disabled={item.disabled}
                onPress={() => choose(item)}
              />
            ),
        )}
      </Card>
    </Sheet>
  );
}
