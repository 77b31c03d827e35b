const APP_FONT_URLS: Record<string, string> = {
  'NotoSansSC-Regular': require('@jianlin/mobile/assets/fonts/NotoSansSC-Regular.ttf'),
  'NotoSansSC-Medium': require('@jianlin/mobile/assets/fonts/NotoSansSC-Medium.ttf'),
  'NotoSansSC-Bold': require('@jianlin/mobile/assets/fonts/NotoSansSC-Bold.ttf'),
  'NotoSansKhmer-Bold': require('@jianlin/mobile/assets/fonts/NotoSansKhmer-Bold.ttf'),
  'Poppins-SemiBold': require('@jianlin/mobile/assets/fonts/Poppins-SemiBold.ttf'),
};

const REGULAR_FALLBACK_URLS: string[] = [
  require('@fontsource/noto-sans-tc/files/noto-sans-tc-chinese-traditional-400-normal.woff2'),
  require('@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2'),
  require('@fontsource/noto-sans-khmer/files/noto-sans-khmer-khmer-400-normal.woff2'),
];

const BOLD_FALLBACK_URLS: string[] = [
  require('@fontsource/noto-sans-tc/files/noto-sans-tc-chinese-traditional-700-normal.woff2'),
  require('@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff2'),
  require('@fontsource/noto-sans-khmer/files/noto-sans-khmer-khmer-700-normal.woff2'),
];

/**
 * Loads the fonts that a phone build embeds. A phone takes missing glyphs from its system fonts; here they come
 * from further faces of the same family, which the browser tries last to first and downloads only when needed.
 */
export async function loadFonts(): Promise<void> {
  const loadingFaces = Object.entries(APP_FONT_URLS).map(([family, url]) => {
    const fallbackUrls = family.endsWith('Bold') ? BOLD_FALLBACK_URLS : REGULAR_FALLBACK_URLS;
    fallbackUrls.forEach((fallbackUrl) => addFontFace(family, fallbackUrl));
    return addFontFace(family, url).load();
  });
  await Promise.all(loadingFaces);
}

function addFontFace(family: string, url: string): FontFace {
  const face = new FontFace(family, `url("${url}")`, { display: 'swap' });
  document.fonts.add(face);
  return face;
}
