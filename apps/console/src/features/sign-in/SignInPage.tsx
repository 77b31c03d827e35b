import { useMutation } from '@tanstack/react-query';
import { Alert, Button, Card, Flex, Form, Input } from 'antd';
import type { ReactElement } from 'react';

import logoUrl from '@/logo.png';
import { getErrorMessage } from '@/services/api-error';

import { type Credentials, signIn } from './queries';
import styles from './SignInPage.module.css';

export function SignInPage(): ReactElement {
  const mutation = useMutation({ mutationFn: signIn });
  return (
    <main className={styles.page}>
      <div className={styles.brand}>
        <img src={logoUrl} alt="" width={72} height={72} />
        <h1>柬邻运营后台</h1>
        <p>
          审核内容，维护商家名录，
          <br />
          让在柬埔寨的华人查到的每一条信息都靠得住。
        </p>
      </div>
      <Card className={styles.card}>
        <Flex vertical gap={20}>
          <h2>工作人员登录</h2>
          {mutation.isError && <Alert type="error" showIcon title={getErrorMessage(mutation.error)} />}
          <Form<Credentials>
            layout="vertical"
            size="large"
            requiredMark={false}
            onFinish={(credentials) => mutation.mutate(credentials)}
          >
            <Form.Item name="email" label="邮箱" rules={[{ required: true }]}>
              <Input inputMode="email" autoComplete="username" autoFocus />
            </Form.Item>
            <Form.Item name="password" label="密码" rules={[{ required: true }]}>
              <Input.Password autoComplete="current-password" />
            </Form.Item>
            <Button type="primary" htmlType="submit" block loading={mutation.isPending}>
              登录
            </Button>
          </Form>
          <p className="caption">使用已开通后台权限的柬邻账号。绑定邮箱或找回密码，请在柬邻 App 中操作。</p>
        </Flex>
      </Card>
    </main>
  );
}
