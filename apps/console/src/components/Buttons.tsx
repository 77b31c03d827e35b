import { PlusOutlined } from '@ant-design/icons';
import { Button, type ButtonProps, Popconfirm } from 'antd';
import type { ReactElement } from 'react';

import { useWriteMutation } from '@/services/query-hooks';

export function CreateButton(props: ButtonProps): ReactElement {
  return <Button type="primary" icon={<PlusOutlined aria-hidden />} {...props} />;
}

/** An action in a table row. */
export function RowButton(props: ButtonProps): ReactElement {
  return <Button type="link" size="small" shape="default" {...props} />;
}

interface ConfirmButtonProps extends Pick<ButtonProps, 'type' | 'size' | 'shape' | 'danger'> {
  /** A verb, which also forms the success message. */
  label: string;
  question: string;
  consequence: string;
  onConfirm: () => Promise<unknown>;
}

/** A row action that asks before it writes. */
export function ConfirmButton({
  label,
  question,
  consequence,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const mutation = useWriteMutation(onConfirm, `已${label}`);
  return (
    <Popconfirm
      title={question}
      description={consequence}
      okText={`确认${label}`}
      okButtonProps={{ danger: buttonProps.danger }}
      placement="topRight"
      onConfirm={() => mutation.mutate()}
    >
      <RowButton loading={mutation.isPending} {...buttonProps}>
        {label}
      </RowButton>
    </Popconfirm>
  );
}
