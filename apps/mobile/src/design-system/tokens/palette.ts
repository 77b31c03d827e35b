const LIGHT_PALETTE = {
  canvas: '#FAF8F3',
  surface: '#FFFFFF',
  'surface-muted': '#F2F0E9',
  /** Controls and pins over a map. */
  'surface-raised': '#FFFFFF',
  border: '#E8E5DD',
  foreground: '#1B1A16',
  'foreground-secondary': '#55524B',
  'foreground-muted': '#6F6B62',
  primary: '#0A7759',
  'primary-subtle': '#E4F3ED',
  'on-primary': '#FFFFFF',
  accent: '#F4A21E',
  warning: '#8A5000',
  'warning-subtle': '#FFF1D6',
  danger: '#C22F22',
  'danger-subtle': '#FCEBE8',
  info: '#1C66B0',
  'info-subtle': '#E7F0FA',
  price: '#C63816',
  'header-start': '#08624A',
  'header-end': '#169671',
  /** Text and icons over photos and the header gradient. */
  'on-image': '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  canvas: '#101311',
  surface: '#1A1E1C',
  'surface-muted': '#252A27',
  'surface-raised': '#2B312E',
  border: '#2E3431',
  foreground: '#F2F1EC',
  'foreground-secondary': '#C2C1B9',
  'foreground-muted': '#9A9A92',
  primary: '#45C49C',
  'primary-subtle': '#15332A',
  'on-primary': '#06231A',
  accent: '#F6B23C',
  warning: '#F7C364',
  'warning-subtle': '#3A2C10',
  danger: '#FF8578',
  'danger-subtle': '#3B1C18',
  info: '#7DB8F2',
  'info-subtle': '#16293C',
  price: '#FF8A66',
  'header-start': '#07301F',
  'header-end': '#0D523E',
  'on-image': '#FFFFFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
