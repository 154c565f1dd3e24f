/** Reanimated skips to the end value when the system asks for reduced motion. */
export const SPRING = { damping: 26, stiffness: 300, mass: 0.8 };
