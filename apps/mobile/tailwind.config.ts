import path from 'node:path';

import type { Config } from 'tailwindcss';

import { PALETTES } from './src/design-system/tokens/palette';

const themeColors = Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]);

const config: Config = {
  content: [path.join(__dirname, 'src/**/!(*.test).{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      ...Object.fromEntries(themeColors),
      white: '#FFFFFF',
      black: '#000000',
      transparent: 'transparent',
    },
    extend: {
      borderRadius: { tag: '6px', image: '14px', input: '14px', card: '20px', sheet: '28px' },
    },
  },
};

export default config;
