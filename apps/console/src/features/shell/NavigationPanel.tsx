import {
  AppstoreOutlined,
  AuditOutlined,
  CompassOutlined,
  FileProtectOutlined,
  FlagOutlined,
  GlobalOutlined,
  HistoryOutlined,
  HomeOutlined,
  ImportOutlined,
  MessageOutlined,
  ReadOutlined,
  SettingOutlined,
  ShopOutlined,
  TeamOutlined,
} from '@ant-design/icons';
import { useMutation } from '@tanstack/react-query';
import { Button, Flex, Layout, Menu } from 'antd';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';

import { countPendingPosts, useModerationSummaryQuery } from '@/features/moderation/queries';
import { signOut, useAccountQuery } from '@/features/sign-in/queries';
import logoUrl from '@/logo.png';

import styles from './ConsoleLayout.module.css';

const LINKS_BY_GROUP = {
  日常处理: [
    { path: '/', label: '工作台', Icon: AppstoreOutlined },
    { path: '/moderation', label: '内容审核', Icon: AuditOutlined },
    { path: '/reports', label: '举报处理', Icon: FlagOutlined },
    { path: '/feedback', label: '意见反馈', Icon: MessageOutlined },
    { path: '/users', label: '用户', Icon: TeamOutlined },
  ],
  商家与房源: [
    { path: '/merchants', label: '商家', Icon: ShopOutlined },
    { path: '/merchant-import', label: '导入商家', Icon: ImportOutlined },
    { path: '/housing-sync', label: '房源同步', Icon: HomeOutlined },
  ],
  编辑内容: [
    { path: '/guides', label: '办事指南', Icon: ReadOutlined },
    { path: '/attractions', label: '景点', Icon: CompassOutlined },
    { path: '/websites', label: '常用网站', Icon: GlobalOutlined },
  ],
  系统: [
    { path: '/settings', label: '热搜与客服', Icon: SettingOutlined },
    { path: '/policies', label: '协议与隐私', Icon: FileProtectOutlined },
    { path: '/audit', label: '操作日志', Icon: HistoryOutlined },
  ],
};

export function NavigationPanel(): ReactElement {
  const { pathname } = useLocation();
  const account = useAccountQuery().data;
  const summary = useModerationSummaryQuery().data;
  const signOutMutation = useMutation({ mutationFn: signOut });
  const countsByPath: Record<string, number> = summary
    ? { '/moderation': countPendingPosts(summary), '/reports': summary.openReportCount }
    : {};

  const menuItems = Object.entries(LINKS_BY_GROUP).map(([groupLabel, links]) => ({
    type: 'group' as const,
    label: groupLabel,
    children: links.map(({ path, label, Icon }) => ({
      key: path,
      icon: <Icon aria-hidden />,
      label: (
        <Flex justify="space-between" align="center">
          <Link to={path}>{label}</Link>
          {Boolean(countsByPath[path]) && <span className={styles.count}>{countsByPath[path]}</span>}
        </Flex>
      ),
    })),
  }));

  return (
    <Layout.Sider width={220} breakpoint="lg" collapsedWidth={0}>
      <div className={styles.panel}>
        <strong className={styles.brand}>
          <img src={logoUrl} alt="" width={36} height={36} />
          柬邻运营后台
        </strong>
        <nav>
          <Menu theme="dark" mode="inline" inlineIndent={16} selectedKeys={[pathname]} items={menuItems} />
        </nav>
        <div className={styles.account}>
          <span>{account?.nickname}</span>
          <Button size="small" loading={signOutMutation.isPending} onClick={() => signOutMutation.mutate()}>
            退出
          </Button>
        </div>
      </div>
    </Layout.Sider>
  );
}
