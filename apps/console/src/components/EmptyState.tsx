import { InboxOutlined } from '@ant-design/icons';
import { Flex, Typography } from 'antd';
import type { ReactElement, ReactNode } from 'react';

import { type Tone, ToneAvatar } from './Tone';

interface EmptyStateProps {
  title: string;
  hint: string;
  icon?: ReactNode;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  icon = <InboxOutlined />,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Flex vertical align="center" gap={8} style={{ padding: '48px 16px' }}>
      <ToneAvatar tone={tone} size={72} icon={icon} />
      <Typography.Text strong style={{ fontSize: 16, marginTop: 8 }}>
        {title}
      </Typography.Text>
      <p className="caption">{hint}</p>
      {action}
    </Flex>
  );
}
