import type { Point } from '@/optics/geometry';

import type { Touch } from './pen';

/** A resting hand wanders less than this, so a contact that goes further is the pen. */
const LINE_CELLS = 1;
/** Beside a resting hand, only a contact this brief is a tap. */
const TAP_MS = 600;

interface Contact {
  path: Point[];
  /** How far it has been from where it landed. */
  reach: number;
  landedMs: number;
  /** Another was down at some time with it, and landed `later` or only `earlier`. */
  company: 'none' | 'earlier' | 'later';
}

/** The fingers, pens and palms on the chart, by the system's identifier. Points are in cells from the dot. */
export interface Contacts {
  land(id: number, point: Point): void;
  move(id: number, point: Point): void;
  lift(id: number): void;
  cancel(): void;
  isDown(): boolean;
}

/** Lets one contact draw at a time. A phone does not say which is the pen, so it is the one that moves furthest. */
export function followContacts(begin: () => Touch): Contacts {
  /** Null is a hand that lay there while another contact drew. It never draws. */
  const down = new Map<number, Contact | null>();
  let pen: { contact: Contact; touch: Touch } | null = null;
  const isDrawing = () => pen !== null && pen.contact.reach >= LINE_CELLS;

  function takePen(contact: Contact): Touch {
    if (pen?.contact === contact) return pen.touch;
    pen?.touch.discard();
    const touch = begin();
    for (const point of contact.path) touch.moveTo(point);
    pen = { contact, touch };
    return touch;
  }

  return {
    land(id, point) {
      if (down.has(id)) return;
      if (isDrawing()) return void down.set(id, null);
      for (const other of down.values()) if (other) other.company = 'later';
      const contact: Contact = {
        path: [point],
        reach: 0,
        landedMs: performance.now(),
        company: down.size > 0 ? 'earlier' : 'none',
      };
      down.set(id, contact);
      if (!pen) takePen(contact);
    },

    move(id, point) {
      const contact = down.get(id);
      if (!contact) return;
      contact.path.push(point);
      contact.reach = Math.max(contact.reach, Math.hypot(point.x - contact.path[0].x, point.y - contact.path[0].y));
      if (pen?.contact === contact) pen.touch.moveTo(point);
      else if (!pen || (!isDrawing() && contact.reach > pen.contact.reach)) takePen(contact);
    },

    lift(id) {
      const contact = down.get(id);
      down.delete(id);
      if (!contact) return;
      const isPen = pen?.contact === contact;
      const isTap =
        contact.company === 'none' || (contact.company === 'earlier' && performance.now() - contact.landedMs < TAP_MS);
      if (isDrawing() ? isPen : isTap) {
        takePen(contact).lift();
        pen = null;
        for (const other of down.keys()) down.set(other, null);
      } else if (isPen) {
        pen?.touch.discard();
        pen = null;
      }
    },

    cancel() {
      if (isDrawing() || pen?.contact.company === 'none') pen?.touch.cancel();
      else pen?.touch.discard();
      pen = null;
      down.clear();
    },

    isDown: () => down.size > 0,
  };
}
