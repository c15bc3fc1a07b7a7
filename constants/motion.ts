// Keyframe styles for Reanimated's CSS animations, which run on the UI thread.

export const turnedTo = (degrees: number) => ({ transform: [{ rotate: `${degrees}deg` }] });

export const fadeIn = { animationName: { from: { opacity: 0 } }, animationDuration: 160 } as const;

/** Arrives with a cartoon's overshoot. */
export const popIn = {
  animationName: {
    "0%": { opacity: 0, transform: [{ scale: 0.8 }] },
    "60%": { opacity: 1, transform: [{ scale: 1.04 }] },
    "100%": { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 260,
  animationTimingFunction: "ease-out" as const,
};

/** Swells, and has shrunk to nothing `ms` from now. */
export const popOutAt = (ms: number) => ({
  animationName: {
    "0%": { transform: [{ scale: 1 }] },
    "35%": { transform: [{ scale: 1.05 }] },
    "100%": { transform: [{ scale: 0.01 }] },
  },
  animationDuration: 260,
  animationDelay: ms - 260,
  animationFillMode: "forwards" as const,
});

const shifted = (translateX: number) => ({ transform: [{ translateX }] });

export const shake = {
  animationName: {
    "0%": shifted(0),
    "25%": shifted(-8),
    "50%": shifted(7),
    "75%": shifted(-4),
    "100%": shifted(0),
  },
  animationDuration: 360,
};

export const bump = {
  animationName: {
    "0%": { transform: [{ scale: 1 }, { rotate: "0deg" }] },
    "35%": { transform: [{ scale: 1.3 }, { rotate: "-8deg" }] },
    "70%": { transform: [{ scale: 0.94 }, { rotate: "4deg" }] },
    "100%": { transform: [{ scale: 1 }, { rotate: "0deg" }] },
  },
  animationDuration: 520,
};
