export type Eyes = "open" | "squeezed" | "spiral" | "happy" | "shut";
export type Mouth = "grin" | "gritted" | "wobbly" | "small" | "slanted" | "smile" | "whistling" | "shouting";

/** In degrees: where the shoulder sits on the rim from the bottom, and the turn of the arm and the hand. */
interface ArmPose {
  shoulder: number;
  bend: number;
  wrist: number;
  /** Its own swing, in place of the beat's. */
  swing?: number;
}

export interface Pose {
  eyes: Eyes;
  mouth: Mouth;
  arm: ArmPose;
  /** The arm on the right of the picture, where it does not mirror the other. */
  rightArm?: ArmPose;
  /** The length of one beat in ms, how far the body dips in percent, and how far the arms swing in degrees. */
  beat: { ms: number; dip: number; swing: number };
  /** How far the body crouches, in drawing units. */
  crouch: number;
  /** Without it, it stands. Sitting takes the body down to the floor. */
  legs?: "walking" | "sitting";
  /** The body shakes by this many degrees, in bursts, in place of its dip. */
  rattle?: number;
  extra?: "stars" | "snore" | "notes" | "chimes";
}

/** Everything the character does comes from this table. */
export const moods = {
  idle: {
    eyes: "open",
    mouth: "grin",
    arm: { shoulder: 50, bend: -40, wrist: -35 },
    beat: { ms: 900, dip: 1.6, swing: 6 },
    crouch: 0,
  },
  bracing: {
    eyes: "squeezed",
    mouth: "gritted",
    arm: { shoulder: 38, bend: -62, wrist: -40 },
    beat: { ms: 120, dip: 0.4, swing: 2 },
    crouch: 7,
  },
  dizzy: {
    eyes: "spiral",
    mouth: "wobbly",
    arm: { shoulder: 40, bend: -12, wrist: 14 },
    // Swinging arms make a browser repaint for every frame of the spin, so only the face reels.
    beat: { ms: 140, dip: 0, swing: 0 },
    crouch: 2,
  },
  tada: {
    eyes: "happy",
    mouth: "grin",
    arm: { shoulder: 116, bend: 60, wrist: 4 },
    beat: { ms: 760, dip: 0, swing: 5 },
    crouch: 0,
    extra: "stars",
  },
  cheering: {
    eyes: "happy",
    mouth: "grin",
    arm: { shoulder: 114, bend: 60, wrist: 4 },
    beat: { ms: 340, dip: -5, swing: 13 },
    crouch: 0,
    extra: "stars",
  },
  asleep: {
    eyes: "shut",
    mouth: "small",
    arm: { shoulder: 44, bend: -44, wrist: -8 },
    beat: { ms: 3000, dip: 1.2, swing: 2 },
    crouch: 9,
    extra: "snore",
  },
  content: {
    eyes: "shut",
    mouth: "smile",
    arm: { shoulder: 48, bend: -42, wrist: -20 },
    beat: { ms: 2400, dip: 1.4, swing: 3 },
    crouch: 3,
    extra: "stars",
  },
  waving: {
    eyes: "open",
    mouth: "grin",
    arm: { shoulder: 50, bend: -40, wrist: -35 },
    rightArm: { shoulder: 104, bend: 56, wrist: 8, swing: 14 },
    beat: { ms: 760, dip: 1.2, swing: 4 },
    crouch: 0,
  },
  shrugging: {
    eyes: "open",
    mouth: "slanted",
    arm: { shoulder: 34, bend: 14, wrist: 52 },
    beat: { ms: 1800, dip: -1.2, swing: 5 },
    crouch: 0,
  },
  walking: {
    eyes: "open",
    mouth: "whistling",
    arm: { shoulder: 72, bend: -36, wrist: -40 },
    rightArm: { shoulder: 70, bend: 58, wrist: 44 },
    beat: { ms: 620, dip: 2, swing: 7 },
    crouch: 0,
    legs: "walking",
    extra: "notes",
  },
  sitting: {
    eyes: "shut",
    mouth: "smile",
    arm: { shoulder: 88, bend: -72, wrist: -46 },
    beat: { ms: 3000, dip: 1.2, swing: 2 },
    crouch: 0,
    legs: "sitting",
  },
  ringing: {
    eyes: "happy",
    mouth: "shouting",
    arm: { shoulder: 106, bend: 46, wrist: 8 },
    beat: { ms: 400, dip: 0, swing: 10 },
    crouch: 0,
    rattle: 4,
    extra: "chimes",
  },
} satisfies Record<string, Pose>;

export type Mood = keyof typeof moods;
