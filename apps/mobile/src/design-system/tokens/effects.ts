export const SHADOWS = {
  card: '0 2px 12px rgba(60, 48, 20, 0.06)',
  floating: '0 3px 12px rgba(0, 0, 0, 0.16)',
};

export const SPRING_CONFIG = { damping: 24, stiffness: 380, mass: 0.7 };
