import { ExportOutlined } from '@ant-design/icons';
import { Alert, Button, Flex } from 'antd';
import type { ReactElement } from 'react';

/** Explains a stale save. The latest content opens in another tab, so that the refused form stays to copy from. */
export function ConflictAlert(): ReactElement {
  return (
    <Alert
      type="warning"
      showIcon
      title="你编辑期间，这项内容已被修改或删除"
      description={
        <Flex vertical align="start" gap={8}>
          你填写的内容还在这里，但没有保存。请打开最新内容，把你的改动复制过去。
          <Button href={window.location.href} target="_blank" icon={<ExportOutlined aria-hidden />}>
            在新标签页打开最新内容
          </Button>
        </Flex>
      }
      style={{ margin: 8 }}
    />
  );
}
