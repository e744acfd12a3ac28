import { centreOf, frameIn, turnedBack, type Box, type Size } from '../camera/framing';
import { parseBarcode, type Barcode, type Symbology } from './barcode';

/** One report from the camera. */
export interface Sighting {
  data: string;
  symbology?: Symbology;
  /** In the camera view's points. Missing or empty when the platform doesn't know. */
  bounds?: Box;
  /** Android gives the bounds as if its screen turned with the phone, and doesn't say when it is sideways. */
  mayBeTurned?: boolean;
}

export interface Reading {
  /**
   * `held` is the code that was accepted last, and has not left the view since. A `sticker` is a shop's own code
   * on the product in hand.
   */
  outcome: 'accepted' | 'held' | 'outsideFrame' | 'sticker';
  barcode: Barcode;
}

/** The product that the screen is about already. */
export interface InHand {
  key: string;
  /** Whether its pack is being turned to find the list, which brings its other codes into view. */
  awaitsList: boolean;
}

/** Reports this close together come from one picture, and are no second opinion. */
const SAME_PICTURE_MS = 15;
const AGREE_WITHIN_MS = 1500;
/** Android reports one code a picture, so a better-aimed code may be missing from the last few. */
const RIVAL_MS = 300;
/** Longer than glare, a wobble or refocusing hides a code that is still there. */
const GONE_AFTER_MS = 3000;
/** Whoever comes back later than this is holding the product up anew. */
const LONGEST_PAUSE_MS = 10 * 60_000;
/** In points. A code on the frame's line is in the frame. */
const FRAME_SLACK = 16;
/** Bars that are this much wider than tall lie along the frame, as they do when the phone is upright. */
const LYING_FROM = 1.25;

interface Aim {
  inFrame: boolean;
  offCentre: number;
}

function aimAt(bounds: Box, view: Size): Aim {
  const frame = frameIn(view, 'barcode');
  const [code, aim] = [centreOf(bounds), centreOf(frame)];
  const [across, down] = [Math.abs(code.x - aim.x), Math.abs(code.y - aim.y)];
  return {
    inFrame: across <= frame.width / 2 + FRAME_SLACK && down <= frame.height / 2 + FRAME_SLACK,
    offCentre: Math.hypot(across, down),
  };
}

function aimOf({ bounds, mayBeTurned }: Sighting, view: Size): Aim {
  if (!bounds || bounds.width + bounds.height === 0) return { inFrame: true, offCentre: 0 };
  const upright = aimAt(bounds, view);
  const isUpright = !mayBeTurned || bounds.width >= bounds.height * LYING_FROM;
  return upright.inFrame || isUpright ? upright : aimAt(turnedBack(bounds, view), view);
}

/** A valid code, seen in the frame. */
interface Glimpse {
  key: string;
  at: number;
  offCentre: number;
}

/** Whether an earlier picture agrees, and no other code has a better claim. */
function isConfirmed({ key, at, offCentre }: Glimpse, earlier: readonly Glimpse[]): boolean {
  const before = earlier.filter((each) => each.key === key && at - each.at >= SAME_PICTURE_MS).at(-1);
  if (!before) return false;

  const rivals = earlier.filter((each) => each.key !== key);
  // A misread that recurs now and then has the true code in the pictures between.
  const isBetween = (rival: Glimpse): boolean =>
    Math.min(rival.at - before.at, at - rival.at) >= SAME_PICTURE_MS;
  if (at - before.at > RIVAL_MS && rivals.some(isBetween)) return false;

  const since = Math.min(before.at - SAME_PICTURE_MS, at - RIVAL_MS);
  return !rivals.some((rival) => rival.at >= since && rival.offCentre < offCentre);
}

/** Turns the camera's stream of reports into one scan for each product that is held up. Times are in ms. */
export class BarcodeReader {
  private recent: Glimpse[] = [];
  private held: { key: string; seenAt: number } | null = null;
  /** By its key, the product that each sticker was seen on. It is still in view when that verdict shows. */
  private stickers = new Map<string, string>();

  /** Null while the reports settle nothing, and for the product in hand. */
  see(sighting: Sighting, view: Size, at: number, inHand?: InHand): Reading | null {
    const barcode = parseBarcode(sighting.data, sighting.symbology);
    if ('fault' in barcode) return null;
    const aim = aimOf(sighting, view);
    if (!inHand) return this.read(barcode, aim, at);

    if ([barcode.key, barcode.twinKey].includes(inHand.key)) {
      // While it is in the frame, no other code is better aimed.
      this.read(barcode, { ...aim, offCentre: -1 }, at);
      return null;
    }
    if (barcode.kind === 'inShop' && inHand.awaitsList) this.stickers.set(barcode.key, inHand.key);
    if (this.stickers.get(barcode.key) === inHand.key)
      return aim.inFrame ? { outcome: 'sticker', barcode } : null;
    return this.read(barcode, aim, at);
  }

  private read(barcode: Barcode, { inFrame, offCentre }: Aim, at: number): Reading | null {
    if (this.held && at - this.held.seenAt > GONE_AFTER_MS) this.held = null;
    const isHeld = this.held?.key === barcode.key;
    if (isHeld) this.hold(barcode.key, at);

    const earlier = this.recent.filter((each) => at - each.at <= AGREE_WITHIN_MS);
    if (!inFrame) return isHeld || earlier.length > 0 ? null : { outcome: 'outsideFrame', barcode };

    const glimpse = { key: barcode.key, at, offCentre };
    this.recent = [...earlier, glimpse];
    if (!isConfirmed(glimpse, earlier)) return null;

    this.hold(barcode.key, at);
    return { outcome: isHeld ? 'held' : 'accepted', barcode };
  }

  /** Keeps a code from being accepted until it has been out of view. */
  hold(key: string, at: number): void {
    this.held = { key, seenAt: at };
  }

  /** The camera runs again. The time it was off doesn't count as the held code being gone. */
  resume(at: number): void {
    this.recent = [];
    if (this.held && at - this.held.seenAt < LONGEST_PAUSE_MS) this.held.seenAt = at;
  }
}
