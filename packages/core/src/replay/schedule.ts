export const POPUP_MS = 3000;
export const MOMENTS_PER_POPUP = 4;
/** A popup holds back this long for the moments just ahead, so that one spot's photos arrive together. */
const GATHER_MS = 750;
/** Popups from a crowd arrive one after the other, which is easier to follow and spreads the work of drawing them. */
const STAGGER_MS = 500;

export interface Passing<T> {
  moment: T;
  /** When the dot reaches it. */
  passMs: number;
}

export interface Showing<T> {
  startMs: number;
  lane: 0 | 1;
  members: Passing<T>[];
}

/** The first time from `fromMs` at which a popup fits between the ones that hold a reservation. */
function firstGap<T>(reserved: readonly Showing<T>[], fromMs: number): number {
  return reserved.reduce((ms, { startMs }) => (Math.abs(startMs - ms) < POPUP_MS ? startMs + POPUP_MS : ms), fromMs);
}

/**
 * Decides when each moment is shown, given them in passing order. There are two lanes, each showing one popup at a
 * time. A lone moment, with no other within a popup's length, reserves the second lane for the instant it is passed,
 * so it is on time even while an earlier crowd is still queuing. Crowds take their turns around those reservations.
 */
export function schedulePopups<T>(passings: readonly Passing<T>[]): Showing<T>[] {
  const isLone = ({ passMs }: Passing<T>, index: number) =>
    passMs - (passings[index - 1]?.passMs ?? -Infinity) >= POPUP_MS &&
    (passings[index + 1]?.passMs ?? Infinity) - passMs >= POPUP_MS;
  const reserved = passings
    .filter(isLone)
    .map((passing): Showing<T> => ({ startMs: passing.passMs, lane: 1, members: [passing] }));
  const queue = passings.filter((passing, index) => !isLone(passing, index));

  const showings = [...reserved];
  const freeMs: [number, number] = [0, 0];
  let turnMs = 0;
  const nextSlot = (readyMs: number): { startMs: number; lane: 0 | 1 } => {
    const first = Math.max(readyMs, turnMs, freeMs[0]);
    const second = firstGap(reserved, Math.max(readyMs, turnMs, freeMs[1]));
    return first <= second ? { startMs: first, lane: 0 } : { startMs: second, lane: 1 };
  };

  for (let head = queue[0], taken = 0; head; head = queue[taken]) {
    // Whatever the dot has passed by the time a lane is free may join, as long as it is near enough to share a pointer.
    const cutOffMs = Math.min(Math.max(nextSlot(head.passMs).startMs, head.passMs + GATHER_MS), head.passMs + POPUP_MS);
    const members = queue.slice(taken, taken + MOMENTS_PER_POPUP).filter(({ passMs }) => passMs <= cutOffMs);
    const slot = nextSlot(members.at(-1)?.passMs ?? head.passMs);
    showings.push({ ...slot, members });
    freeMs[slot.lane] = slot.startMs + POPUP_MS;
    turnMs = slot.startMs + STAGGER_MS;
    taken += members.length;
  }
  return showings.sort((a, b) => a.startMs - b.startMs);
}
