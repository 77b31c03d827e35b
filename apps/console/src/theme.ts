import { theme, type ThemeConfig } from 'antd';
import { useSyncExternalStore } from 'react';

const LIGHT_COLORS = {
  colorBgLayout: '#FAF8F3',
  colorBgContainer: '#FFFFFF',
  colorBgElevated: '#FFFFFF',
  colorFillTertiary: '#F2F0E9',
  colorBorder: '#D6D2C7',
  colorBorderSecondary: '#E8E5DD',
  colorText: '#1B1A16',
  colorTextSecondary: '#55524B',
  colorTextTertiary: '#6F6B62',
  colorPrimary: '#0A7759',
  colorPrimaryHover: '#08624A',
  colorPrimaryBg: '#E4F3ED',
  colorWarning: '#8A5000',
  colorWarningBg: '#FFF1D6',
  colorError: '#C22F22',
  colorErrorHover: '#A3261B',
  colorErrorBg: '#FCEBE8',
  colorInfo: '#1C66B0',
  colorInfoBg: '#E7F0FA',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  colorBgLayout: '#101311',
  colorBgContainer: '#1A1E1C',
  colorBgElevated: '#1A1E1C',
  colorFillTertiary: '#252A27',
  colorBorder: '#414945',
  colorBorderSecondary: '#2E3431',
  colorText: '#F2F1EC',
  colorTextSecondary: '#C2C1B9',
  colorTextTertiary: '#9A9A92',
  colorPrimary: '#45C49C',
  colorPrimaryHover: '#6BD4B3',
  colorPrimaryBg: '#15332A',
  colorWarning: '#F7C364',
  colorWarningBg: '#3A2C10',
  colorError: '#FF8578',
  colorErrorHover: '#FFA399',
  colorErrorBg: '#3B1C18',
  colorInfo: '#7DB8F2',
  colorInfoBg: '#16293C',
};

function buildTheme(
  baseAlgorithm: typeof theme.darkAlgorithm,
  colors: typeof LIGHT_COLORS,
  onPrimary: string,
): ThemeConfig {
  const palette = {
    ...colors,
    colorSuccess: colors.colorPrimary,
    colorSuccessBg: colors.colorPrimaryBg,
    colorLink: colors.colorPrimary,
    colorLinkHover: colors.colorPrimaryHover,
    colorPrimaryBgHover: colors.colorPrimaryBg,
  };
  return {
    // The base algorithm derives the other shades, but also alters the palette, which is then restored.
    algorithm: (seed) => ({ ...baseAlgorithm({ ...seed, ...palette }), ...palette }),
    token: {
      fontFamily: "'Noto Sans SC', 'Noto Sans Khmer', system-ui, sans-serif",
      borderRadius: 10,
      borderRadiusLG: 16,
      controlHeight: 36,
      colorTextPlaceholder: colors.colorTextTertiary,
    },
    components: {
      Alert: { lineWidth: 0, defaultPadding: '10px 16px' },
      Button: {
        primaryColor: onPrimary,
        dangerColor: onPrimary,
        primaryShadow: 'none',
        dangerShadow: 'none',
      },
      Card: { boxShadowTertiary: '0 2px 12px rgba(60, 48, 20, 0.06)' },
      Checkbox: { colorWhite: onPrimary },
      Layout: { siderBg: '#07301F' },
      Menu: {
        itemHeight: 36,
        itemBorderRadius: 10,
        itemMarginInline: 12,
        darkItemBg: 'transparent',
        darkItemColor: 'rgba(255, 255, 255, 0.82)',
        darkItemSelectedBg: 'rgba(255, 255, 255, 0.16)',
      },
      Segmented: { trackBg: colors.colorFillTertiary, itemSelectedColor: colors.colorPrimary },
      Table: {
        headerBg: colors.colorBgContainer,
        headerColor: colors.colorTextTertiary,
        headerSplitColor: 'transparent',
        rowHoverBg: colors.colorBgLayout,
        cellPaddingBlock: 12,
      },
    },
  };
}

const LIGHT_THEME = buildTheme(theme.defaultAlgorithm, LIGHT_COLORS, '#FFFFFF');
const DARK_THEME = buildTheme(theme.darkAlgorithm, DARK_COLORS, '#06231A');
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function subscribeToColorScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

export function useSystemTheme(): ThemeConfig {
  return useSyncExternalStore(subscribeToColorScheme, () =>
    darkSchemeQuery.matches ? DARK_THEME : LIGHT_THEME,
  );
}
