// Writes the app's bundled fonts and their licences. Each file is named after its PostScript name, so
// one fontFamily value resolves on both iOS (PostScript name) and Android (file name).
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/fonts');

const CHINESE_FONT_SOURCES = {
  'NotoSansSC-Regular.ttf': 'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  'NotoSansSC-Medium.ttf': 'noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
  'NotoSansSC-Bold.ttf': 'noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
};

const COPIED_FILE_SOURCES = {
  'Poppins-SemiBold.ttf': 'poppins/600SemiBold/Poppins_600SemiBold.ttf',
  'NotoSansKhmer-Bold.ttf': 'noto-sans-khmer/700Bold/NotoSansKhmer_700Bold.ttf',
  'NotoSansSC-LICENSE.txt': 'noto-sans-sc/LICENSE_FONT',
  'Poppins-LICENSE.txt': 'poppins/LICENSE_FONT',
  'NotoSansKhmer-LICENSE.txt': 'noto-sans-khmer/LICENSE_FONT',
};

/** Characters outside GB2312 that menus, addresses and the interface use. */
const EXTRA_CHARACTERS = '粿焗啰嚟啲冇㎡–—―‐‘’“”•·…‹›€™−≈✓✕　';

/** OpenType name ids: licence text, licence URL, typographic family and subfamily. */
const PRESERVED_NAME_IDS = [13, 14, 16, 17];

function resolveSource(source: string): string {
  return require.resolve(`@expo-google-fonts/${source}`);
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listGb2312Characters(): string {
  const bytes = createRange(0xa1, 0xf7).flatMap((leadByte) =>
    createRange(0xa1, 0xfe).flatMap((trailByte) => [leadByte, trailByte]),
  );
  return new TextDecoder('gb2312').decode(Uint8Array.from(bytes));
}

async function generateFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const latinCharacters = String.fromCodePoint(...createRange(0x20, 0x7e), ...createRange(0xa0, 0xff));
  const characters = latinCharacters + listGb2312Characters() + EXTRA_CHARACTERS;
  for (const [fileName, source] of Object.entries(CHINESE_FONT_SOURCES)) {
    const subset = await subsetFont(await readFile(resolveSource(source)), characters, {
      targetFormat: 'sfnt',
      preserveNameIds: PRESERVED_NAME_IDS,
    });
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
  }

  for (const [fileName, source] of Object.entries(COPIED_FILE_SOURCES)) {
    await copyFile(resolveSource(source), path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateFonts();
