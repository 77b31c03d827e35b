import type { PhotoLibrary } from '@/integrations';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const REENCODE_OPTIONS = { maxEdge: 1600, quality: 0.8 };
const SIGNATURE_BYTE_COUNT = 12;

const PNG_SIGNATURE = /^\x89PNG/;
const JPEG_SIGNATURE = /^\xff\xd8\xff/;
const HEIC_SIGNATURE = /ftyp(hei[cxms]|hev[cx]|mif1)$/;

type PreparedPhoto = { localUri: string } | { refusalMessage: string };

/** Checks a picked file and re-encodes it without metadata. The format is read from its bytes, not from its name. */
export async function preparePhoto(library: PhotoLibrary, uri: string): Promise<PreparedPhoto> {
  try {
    const file = await library.openFile(uri);
    if (file.size > MAX_FILE_BYTES) return { refusalMessage: '图片不能超过 5 MB，请换一张' };

    const signature = String.fromCharCode(
      ...new Uint8Array(await file.arrayBuffer()).slice(0, SIGNATURE_BYTE_COUNT),
    );
    if (PNG_SIGNATURE.test(signature)) return { localUri: await reencodePng(library, uri) };
    if (JPEG_SIGNATURE.test(signature) || HEIC_SIGNATURE.test(signature)) {
      return { localUri: await library.reencodePhoto(uri, { ...REENCODE_OPTIONS, format: 'jpeg' }) };
    }
    return { refusalMessage: '只支持 JPEG、PNG 或 HEIC 图片' };
  } catch {
    return { refusalMessage: '这张图片无法读取，请换一张' };
  }
}

/** A PNG stays one while it fits, because Android's JPEG encoder turns transparency black. The server makes it white. */
async function reencodePng(library: PhotoLibrary, uri: string): Promise<string> {
  const pngUri = await library.reencodePhoto(uri, { ...REENCODE_OPTIONS, format: 'png' });
  const { size } = await library.openFile(pngUri);
  return size <= MAX_FILE_BYTES
    ? pngUri
    : library.reencodePhoto(uri, { ...REENCODE_OPTIONS, format: 'jpeg' });
}
