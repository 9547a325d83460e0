import type { ReactElement } from "react";

export type PagerProps = {
  /** The child on show, from 0. */
  index: number;
  onIndexChange(index: number): void;
  swipeEnabled: boolean;
  children: ReactElement[];
};
