export interface Palette {
  dark: string;
  main: string;
  light: string;
  pale: string;
  sky: readonly string[];
}

const DAY_SKY = ['#7FC0EE', '#E3F3FB'];
const MORNING_SKY = ['#9ED6E0', '#FFF0D2'];
const SUNSET_SKY = ['#8C6BB1', '#F29E7C', '#FFDCA3'];

export const PALETTES = {
  jade: { dark: '#0E4537', main: '#17805F', light: '#8AD2B5', pale: '#E2F1E7', sky: DAY_SKY },
  coral: { dark: '#6E2C22', main: '#DB5F43', light: '#F7B197', pale: '#FCEBE0', sky: MORNING_SKY },
  navy: { dark: '#15304F', main: '#1F62A8', light: '#96C1EA', pale: '#E4EDF7', sky: SUNSET_SKY },
  amber: { dark: '#5C3A10', main: '#C9801A', light: '#F5CD7E', pale: '#FBF1D9', sky: DAY_SKY },
  plum: { dark: '#3F2149', main: '#87478F', light: '#D7AEDB', pale: '#F4E9F2', sky: SUNSET_SKY },
  teal: { dark: '#0F414B', main: '#12869A', light: '#8DD5DD', pale: '#E0F2F2', sky: MORNING_SKY },
  red: { dark: '#54140F', main: '#B0261E', light: '#F2A296', pale: '#FAE9E2', sky: DAY_SKY },
  olive: { dark: '#343E18', main: '#667F2C', light: '#C3D48B', pale: '#F1F2DE', sky: MORNING_SKY },
} satisfies Record<string, Palette>;

export const WHITE = '#FFFFFF';
export const CREAM = '#FFF8EA';
export const GOLD = '#F0C36B';
export const CHARCOAL = '#33363B';
export const STEEL = '#AAB3BB';
export const SHADOW = '#0000001F';
export const WOOD = '#B9824F';
export const DARK_WOOD = '#4A2F20';
export const LAMPLIGHT = ['#FFEDBE', '#F6B565'];
export const GLASS = ['#EAF6FB', '#B5DAEA'];
export const LAWN = ['#8FC770', '#5DA257'];
export const FOLIAGE = ['#6DB56B', '#2F7D4F'];
