import { Flex } from 'antd';
import type { ReactElement, ReactNode } from 'react';

interface PageLayoutProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function PageLayout({ title, description, actions, children }: PageLayoutProps): ReactElement {
  return (
    <Flex vertical gap={16}>
      <title>{`${title} · 柬邻运营后台`}</title>
      <Flex component="header" justify="space-between" align="center" gap={16} wrap>
        <div>
          <h1 style={{ fontSize: 24 }}>{title}</h1>
          <p className="caption">{description}</p>
        </div>
        <Flex gap={8}>{actions}</Flex>
      </Flex>
      {children}
    </Flex>
  );
}
