import type { ReactElement } from "react";

import { Card } from "../components/Card";
import { IconButton } from "../components/IconButton";
import { ListRow } from "../components/ListRow";
import { Sheet } from "../components/Sheet";
import { Text } from "../components/Text";
import { moved } from "../model/lists";

type Props = { open: boolean; codes: string[]; onChange(codes: string[]): void; onClose(): void };

export function SubjectOrderSheet({ open, codes, onChange, onClose }: Props): ReactElement {
  return (
    <Sheet open={open} title="Order of subjects" onClose={onClose}>
      <Text variant="label" tone="second">
        A paper in several of your subjects shows once, under the first.
      </Text>
      <Card>
        {codes.map((code, place) => (
          <ListRow
            key={code}
            title={code}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${code} up`}
                  disabled={place === 0}
                  onPress={() => onChange(moved(codes, place, place - 1))}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${code} down`}
                  disabled={place === codes.length - 1}
                  onPress={() => onChange(moved(codes, place, place + 1))}
                />
              </>
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}
