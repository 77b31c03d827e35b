import { CompassOutlined, WarningOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmptyState } from '@/components/EmptyState';

export function NotFoundPage(): ReactElement {
  return (
    <EmptyState
      title="没有这个页面"
      hint="网址可能有误"
      icon={<CompassOutlined />}
      action={<Link to="/">回到工作台</Link>}
    />
  );
}

export function CrashPage(): ReactElement {
  return (
    <EmptyState
      title="页面出错了"
      hint="刷新后仍有问题，请联系技术同事"
      icon={<WarningOutlined />}
      tone="danger"
      action={<Button onClick={() => window.location.reload()}>刷新页面</Button>}
    />
  );
}
