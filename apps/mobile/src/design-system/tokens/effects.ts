export const SHADOWS = {
  card: '0 2px 12px rgba(60, 48, 20, 0.06)',
  /** The white ring outlines a view on a dark background, where its shadow is invisible. */
  floating: '0 0 0 1px rgba(255, 255, 255, 0.2), 0 3px 12px rgba(0, 0, 0, 0.16)',
};

export const SPRING_CONFIG = { damping: 24, stiffness: 380, mass: 0.7 };
