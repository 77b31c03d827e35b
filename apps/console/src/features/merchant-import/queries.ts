import type { Schemas } from '@jianlin/api-schema';

import { api, buildFileBody, createFetch, readData } from '@/services/api-client';
import { ApiError } from '@/services/api-error';

/** Past its 16 MiB body limit, the server closes the connection without an answer. */
const MAX_FILE_BYTES = 15 * 1024 * 1024;
/** A little over the server's deadline for an import. */
const IMPORT_TIMEOUT_MS = 200_000;

export interface ImportResult {
  file: File;
  report: Schemas['ImportReport'];
}

/** Checks a copy of the file, so that the confirmed import sends the same bytes even if the file is edited. */
export async function checkFile(file: File): Promise<ImportResult> {
  if (file.size > MAX_FILE_BYTES) {
    throw new ApiError({
      code: 'import_file_too_large',
      message: `file.size must be at most ${MAX_FILE_BYTES}, received ${file.size}`,
    });
  }
  return sendFile(new File([await file.arrayBuffer()], file.name), { dryRun: true });
}

export async function sendFile(file: File, query: { dryRun: boolean }): Promise<ImportResult> {
  const options = { params: { query }, ...buildFileBody(file), fetch: createFetch(IMPORT_TIMEOUT_MS) };
  return { file, report: await readData(api.POST('/admin/merchant-imports', options)) };
}

export async function downloadTemplate(): Promise<void> {
  const template = await readData(api.GET('/admin/merchant-imports/template', { parseAs: 'blob' }));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(template);
  link.download = '柬邻商家导入模板.xlsx';
  link.click();
  URL.revokeObjectURL(link.href);
}
