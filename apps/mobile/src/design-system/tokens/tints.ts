/** Backgrounds for emoji art, at 14% opacity so that one value serves both colour schemes. */
export const TINTS = {
  orange: '#F2742824',
  red: '#E8483C24',
  pink: '#E8509A24',
  purple: '#9A5CE824',
  indigo: '#5A6CE824',
  blue: '#2C90E824',
  cyan: '#18A8B824',
  green: '#24A86424',
  amber: '#F4B01E24',
  brown: '#B87C3C24',
  /** Stronger than the others, for black art that would vanish on a dark card. */
  lavender: '#DCC8FF70',
  neutral: '#A09A8424',
};

export type Tint = keyof typeof TINTS;

type Gradient = [top: string, bottom: string];

/** Gradients behind art that stands in for a missing photo. */
export const COVER_GRADIENTS: [Gradient, ...Gradient[]] = [
  ['#FFE2B8', '#F8AC6C'],
  ['#D2EEDD', '#86C9AC'],
  ['#FFD9C8', '#F79A78'],
  ['#D6EDF6', '#92CBE2'],
  ['#F9E9CE', '#E8C08A'],
  ['#E8DFF8', '#B8A6E4'],
  ['#FCDFE6', '#F0A2B6'],
];
