/**
 * What the tracker sends to `POST /t`.
 *
 * Each of its hits is a whole snapshot of one page view: it repeats all that is known of that view so far, and its
 * figures only grow. So whichever hit of a view arrives first can open it, and the others merge in by taking the larger
 * figure and filling in what was unknown. Resends and any order of arrival then give the same result.
 *
 * What is absent is unknown, never suspicious. Unlisted fields are ignored, because browsers cache the tracker.
 */
import { Type, type Static, type TString } from 'typebox';
import { Id } from './common';

export const MAX_HIT_BYTES = 16 * 1024;

const Text = (maxLength: number): TString => Type.String({ maxLength });
const Tally = Type.Integer({ minimum: 0, maximum: 100_000_000 });
/** Width and height in CSS pixels. */
const Size = Type.Array(Type.Number(), { minItems: 2, maxItems: 2 });

/** What a page and a worker can both say of the browser. Tools that disguise one tend to forget the other. */
const ScopeReport = Type.Partial(
  Type.Object({
    userAgent: Text(1000),
    platform: Text(1000),
    /** The names in `navigator.userAgentData.brands`, joined by commas. Only Chromium has them, on HTTPS. */
    brands: Text(1000),
  }),
);
export type ScopeReport = Static<typeof ScopeReport>;

/** Observations only. The server judges them. */
export const BrowserReport = Type.Partial(
  Type.Object({
    ...ScopeReport.properties,
    webdriver: Type.Boolean(),
    /** Names of globals that automation tools leave in a page. */
    traces: Type.Array(Text(1000), { maxItems: 5 }),
    /** A debugging client read what the page logged. */
    inspected: Type.Boolean(),
    /** The JavaScript engine is Chromium's. */
    v8: Type.Boolean(),
    touchPoints: Type.Number(),
    /** The device has no mouse, touch screen or pen. */
    pointerless: Type.Boolean(),
    screen: Size,
    window: Size,
    viewport: Size,
    /** Absent until the worker has answered, and where the site's content policy forbids one. */
    worker: ScopeReport,
    /** The WebGL renderer, as the worker sees it. */
    renderer: Text(1000),
  }),
);
export type BrowserReport = Static<typeof BrowserReport>;

/** Mouse movement, without positions. Touch and pen are not counted. */
export const PointerReport = Type.Object({
  /** Steps of four pixels or more. */
  moves: Tally,
  /** Those that repeated the step before in length and direction. A hand speeds up, slows down and curves. */
  even: Tally,
});
export type PointerReport = Static<typeof PointerReport>;

/**
 * Why a hit was sent.
 * - `view`: the page was shown. A prerendered page or a background tab sends nothing until then.
 * - `engagement`: there is news of the view, such as more seconds, or the device once the visitor has consented.
 * - `conversion`: the site called `clickweir('conversion')`.
 */
export const HIT_TYPES = ['view', 'engagement', 'conversion'] as const;
export type HitType = (typeof HIT_TYPES)[number];

/** How a view began. `route` is a change of page inside a single-page site. */
export const NAVIGATIONS = ['navigate', 'reload', 'back_forward', 'route'] as const;
export type Navigation = (typeof NAVIGATIONS)[number];

/** What a site may say of a conversion. */
export const ConversionDetails = Type.Partial(
  Type.Object({
    /** The transaction id that the site gave Google's conversion tag. */
    orderId: Type.Union([Text(100), Type.Integer()]),
    value: Type.Number({ minimum: 0, maximum: 1e9 }),
    currency: Type.String({ pattern: '^[A-Za-z]{3}$' }),
    lead: Type.Partial(
      Type.Object({ name: Type.String(), email: Type.String(), phone: Type.String(), message: Type.String() }),
    ),
  }),
);
export type ConversionDetails = Static<typeof ConversionDetails>;

/** With the domain's `shareVerdict` on, a hit is answered with 201 and one of these words, in place of 204. */
export type SharedVerdict = 'real' | 'fake';

const Details = Type.Partial(
  Type.Object({
    /** The `id` of the `view` hit that this one follows. Without it, a later hit belongs to the visitor's last view. */
    view: Id,
    /** The view before this one in the same page load. It ties them together when the address or device id changes. */
    previous: Id,
    /** Milliseconds from the start of the view to this sending, which may be a late resend. */
    age: Tally,
    /** Taken as `navigate` when absent. */
    navigation: Type.Enum(NAVIGATIONS),
    referrer: Type.String(),
    /** The page is inside another site's frame, so its viewer may never have chosen to open it. */
    framed: Type.Boolean(),

    /** Seconds for which this view was visible. Only timed reports and closing hits have the figures. */
    seconds: Type.Number({ minimum: 0, maximum: 100_000_000 }),
    /** Presses, key strokes, and bursts of scrolling or mouse movement in this view. */
    interactions: Tally,
    /** There were signs of input that cannot be counted: in an embedded frame, or through a screen reader. */
    unseenInput: Type.Boolean(),
    /** The page was hidden or left, and not by one of its links or forms. The visit is over unless they come back. */
    closing: Type.Boolean(),

    /** Read only from a hit of that type. In consent mode it has no `lead` until the site allows it. */
    conversion: ConversionDetails,

    /** In consent mode it holds only `webdriver` and `traces` at first, which are the same for all people. */
    browser: BrowserReport,

    // In consent mode, the rest is absent until the site allows it.
    /** The random id in the browser's storage. Absent where storage is blocked. */
    device: Text(100),
    /** A hash of the device's traits. Unrelated people with the same model share it. */
    traits: Text(100),
    language: Text(100),
    timeZone: Text(100),
    pointer: PointerReport,
    /** The `_fbp` and `_fbc` cookies of the site's Meta pixel. */
    fbp: Text(1000),
    fbc: Text(1000),
  }),
);

export const Hit = Type.Object({
  /** The domain's site key. */
  site: Type.String({ minLength: 1, maxLength: 100 }),
  /** A resend keeps it, and counts once. */
  id: Id,
  type: Type.Enum(HIT_TYPES),
  /** The address at which the view began, even if the site's router has changed it since. */
  url: Type.String({ pattern: '^[hH][tT][tT][pP][sS]?://' }),
  ...Details.properties,
});
export type Hit = Static<typeof Hit>;
