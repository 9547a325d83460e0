import type { Point } from "../model/pageView";

export type Contact = Point & { id: number; isPen: boolean; pressure: number };

/** What one finger does by itself. A palm is a finger too, so beside a pen it does nothing. */
export type FingerRole = "draws" | "pans" | "rests";

export type Intent =
  | { type: "begin" | "extend"; contact: Contact }
  | { type: "finish" | "abandon" }
  | { type: "moveView"; from: Point; to: Point; ratio: number };

type PointerReader = {
  down(contact: Contact, finger: FingerRole): Intent[];
  move(contact: Contact, finger: FingerRole): Intent[];
  up(id: number): Intent[];
  cancel(id: number): Intent[];
};

const midway = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const apart = (a: Point, b: Point): number => Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));

/** Decides which contact draws and which move the page. A pen always wins. */
export function createPointerReader(): PointerReader {
  let drawing: Contact | null = null;
  /** Fingers that count. One that shared the glass with a pen is never among them. */
  const fingers = new Map<number, Contact>();

  function stop(type: "finish" | "abandon"): Intent[] {
    const intents: Intent[] = drawing ? [{ type }] : [];
    drawing = null;
    return intents;
  }

  function lift(id: number, type: "finish" | "abandon"): Intent[] {
    fingers.delete(id);
    return drawing?.id === id ? stop(type) : [];
  }

  return {
    down(contact, finger) {
      if (!contact.isPen && drawing?.isPen) return [];
      const stopped = stop(drawing?.isPen ? "finish" : "abandon");
      if (contact.isPen) fingers.clear();
      else fingers.set(contact.id, contact);
      if (!contact.isPen && (finger !== "draws" || fingers.size > 1)) return stopped;
      drawing = contact;
      return [...stopped, { type: "begin", contact }];
    },
    move(contact, finger) {
      const before = fingers.get(contact.id);
      if (before) fingers.set(contact.id, contact);
      if (drawing?.id === contact.id) return [{ type: "extend", contact }];
      if (!before || fingers.size > 2) return [];
      const other = [...fingers.values()].find(({ id }) => id !== contact.id);
      if (!other)
        return finger === "pans" ? [{ type: "moveView", from: before, to: contact, ratio: 1 }] : [];
      return [
        {
          type: "moveView",
          from: midway(before, other),
          to: midway(contact, other),
          ratio: apart(contact, other) / apart(before, other),
        },
      ];
    },
    up: (id) => lift(id, "finish"),
    // The system cancels a touch that it takes for a palm. A pen's stroke is worth keeping all the same.
    cancel: (id) => lift(id, drawing?.isPen ? "finish" : "abandon"),
  };
}
