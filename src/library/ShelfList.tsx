import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { type MenuItem, MenuSheet } from "../components/MenuSheet";
import { FootSpace } from "../components/Screen";
import { surfaces } from "../components/surfaces";
import {
  listShelf,
  moveOnShelf,
  type Shelf,
  type ShelfMove,
  type ShelvedPaper,
} from "../db/repositories/shelves";
import { useRuntime } from "../hooks/useRuntime";
import { useStored } from "../hooks/useStored";
import { space } from "../styles/tokens";
import { texToPlainText } from "../tex/texToRuns";
import { ShelfRow } from "./ShelfRow";

/** Rows that can be dragged cannot be recycled, so they are added as the end comes near. */
const ROWS_AT_A_TIME = 16;

type Props = {
  shelf: Shelf;
  header?: ReactNode;
  empty: ReactElement;
  menuFor(paper: ShelvedPaper): (MenuItem | false)[];
};

export function ShelfList({ shelf, header, empty, menuFor }: Props): ReactElement | null {
  const { db, toasts } = useRuntime();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const [menu, setMenu] = useState<{ open: boolean; paper?: ShelvedPaper }>({ open: false });
  const papers = useStored({
    key: ["shelf", shelf, limit],
    tables: [shelf.table, "papers", "cached_pdfs"],
    read: (sql) => listShelf(sql, shelf, limit),
    keepPrevious: true,
  });

  if (!papers) return null;
  const move = (arxivId: string, where: ShelfMove): void =>
    void moveOnShelf(db, shelf, arxivId, where).catch(toasts.showError);
  const menuOf = (paper: ShelvedPaper): (MenuItem | false)[] => [
    {
      label: "Move up",
      icon: "arrow-up",
      disabled: paper.arxivId === papers[0]?.arxivId,
      run: () => move(paper.arxivId, { by: -1 }),
    },
    {
      label: "Move down",
      icon: "arrow-down",
      disabled: papers.length < limit && paper.arxivId === papers.at(-1)?.arxivId,
      run: () => move(paper.arxivId, { by: 1 }),
    },
    ...menuFor(paper),
  ];

  return (
    <>
      {papers.length === 0 ? (
        empty
      ) : (
        <Animated.ScrollView
          ref={scroller}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
            if (nearEnd && papers.length === limit) setLimit(limit + ROWS_AT_A_TIME);
          }}
        >
          <View style={[surfaces.column, surfaces.stack]}>
            {header}
            <Sortable.Grid
              customHandle
              data={papers}
              keyExtractor={({ arxivId }) => arxivId}
              rowGap={space.sm}
              overDrag="vertical"
              activeItemScale={1.02}
              dragActivationDelay={0}
              itemEntering={null}
              itemExiting={null}
              scrollableRef={scroller}
              onDragEnd={({ data, toIndex }) =>
                data[toIndex] && move(data[toIndex].arxivId, { to: toIndex })
              }
              renderItem={({ item }) => (
                <ShelfRow
                  paper={item}
                  onStep={(by) => move(item.arxivId, { by })}
                  onMenu={() => setMenu({ open: true, paper: item })}
                />
              )}
            />
          </View>
          <FootSpace />
        </Animated.ScrollView>
      )}
      <MenuSheet
        open={menu.open}
        title={texToPlainText(menu.paper?.title ?? "")}
        items={menu.paper ? menuOf(menu.paper) : []}
        onClose={() => setMenu({ ...menu, open: false })}
      />
    </>
  );
}
