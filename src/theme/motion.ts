export const motion = {
  entranceDurationMs: 420,
  entranceStaggerMs: 60,
  entranceOffset: 22,
  fadeDurationMs: 220,
  glossDurationMs: 1300,
  pressScale: 0.96,
  pressOpacity: 0.85,
  pressSpring: { damping: 18, stiffness: 380, mass: 0.6 },
  overlaySpring: { damping: 22, stiffness: 260, mass: 0.9 },
} as const;
