import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import type { Size } from "../model/pageView";
import type { Desk } from "./desk";
import { StrokePath } from "./InkLayer";
import type { Stroke } from "./strokeShape";

const PIECE_POINTS = 64;
const OVERLAP_POINTS = 6;

function pieceOf(stroke: Stroke, piece: number): Stroke {
  return {
    ...stroke,
    points: stroke.points.slice(
      Math.max(0, piece * PIECE_POINTS - OVERLAP_POINTS),
      (piece + 1) * PIECE_POINTS,
    ),
  };
}

/** A pen's outline costs more with every point, so a long one is drawn in pieces and only the last is redone. */
export function LiveStroke({
  live,
  page,
}: {
  live: Desk["live"];
  page: Size;
}): ReactElement | null {
  const stroke = useStore(live);
  if (!stroke || stroke.points.length === 0) return null;
  if (stroke.tool !== "pen") return <StrokePath stroke={stroke} page={page} />;
  const finished = Math.floor(stroke.points.length / PIECE_POINTS);
  return (
    <>
      {Array.from({ length: finished }, (_, piece) => (
        <FinishedPiece key={piece} stroke={stroke} piece={piece} page={page} />
      ))}
      <StrokePath stroke={pieceOf(stroke, finished)} page={page} />
    </>
  );
}

function FinishedPiece({
  stroke,
  piece,
  page,
}: {
  stroke: Stroke;
  piece: number;
  page: Size;
}): ReactElement {
  const [frozen] = useState(() => pieceOf(stroke, piece));
  return <StrokePath stroke={frozen} page={page} />;
}
