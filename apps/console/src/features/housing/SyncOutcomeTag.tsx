import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { ToneTag } from '@/components/Tone';

const FAILURE_LABELS: Record<Schemas['ListingSyncFailure']['code'], string> = {
  feed_error: '读不到合作方数据',
  feed_truncated: '合作方数据不完整',
  feed_empty: '合作方数据为空',
  storage_error: '保存出错',
};

export function SyncOutcomeTag({ run }: { run: Schemas['ListingSyncRun'] }): ReactElement {
  if (run.failure) return <ToneTag tone="danger">失败：{FAILURE_LABELS[run.failure.code]}</ToneTag>;
  if (run.skippedCount > 0) return <ToneTag tone="warning">完成，跳过 {run.skippedCount} 条</ToneTag>;
  return <ToneTag tone="primary">完成</ToneTag>;
}
