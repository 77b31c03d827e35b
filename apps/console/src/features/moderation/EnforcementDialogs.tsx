import type { ComponentProps, ReactElement } from 'react';

import { ReasonDialog } from '@/components/ReasonDialog';
import { CONTENT_REASONS, SUSPENSION_REASONS } from '@/constants/reasons';

type DialogProps = Pick<ComponentProps<typeof ReasonDialog>, 'onSubmit' | 'onClose'>;

export function RemovalDialog(props: DialogProps): ReactElement {
  return (
    <ReasonDialog
      actionLabel="下架"
      title="下架这条内容"
      consequence="内容会立即从 App 中消失，作者会在通知里看到原因。"
      presetReasons={CONTENT_REASONS}
      {...props}
    />
  );
}

export function SuspensionDialog({ nickname, ...props }: DialogProps & { nickname: string }): ReactElement {
  return (
    <ReasonDialog
      actionLabel="封禁"
      title={`封禁“${nickname}”`}
      consequence="其发布的内容会全部隐藏，也不能再发布。解封后恢复。"
      presetReasons={SUSPENSION_REASONS}
      {...props}
    />
  );
}
