import type { Schemas } from '@jianlin/api-schema';
import { Checkbox, Form } from 'antd';
import type { ReactElement } from 'react';

import { FormDrawer } from '@/components/FormDrawer';
import { TextField } from '@/components/FormFields';

import { publishPolicy } from './queries';

const MAX_POLICY_LENGTH = 20_000;
const FORMAT_HINT = '每行一段。小标题以“## ”开头，列表项以“- ”开头';

export function PolicyEditor({
  basePolicy,
  onClose,
}: {
  basePolicy: Schemas['Policy'];
  onClose: () => void;
}): ReactElement {
  const version = basePolicy.version + 1;
  return (
    <FormDrawer<Schemas['PolicyPublication']>
      title={`起草第 ${version} 版`}
      submitLabel="发布"
      width={920}
      initialValues={{ agreement: basePolicy.agreement, privacyPolicy: basePolicy.privacyPolicy }}
      onSubmit={({ agreement, privacyPolicy, changeSummary }) =>
        publishPolicy({ version, agreement, privacyPolicy, changeSummary })
      }
      onClose={onClose}
    >
      <TextField
        name="changeSummary"
        label="更新说明"
        isRequired
        maxLength={300}
        minRows={2}
        placeholder="用户确认时会看到，请写清改了什么"
      />
      <TextField
        name="agreement"
        label="用户协议"
        isRequired
        maxLength={MAX_POLICY_LENGTH}
        minRows={8}
        extra={FORMAT_HINT}
      />
      <TextField
        name="privacyPolicy"
        label="隐私政策"
        isRequired
        maxLength={MAX_POLICY_LENGTH}
        minRows={8}
        extra={FORMAT_HINT}
      />
      <Form.Item
        name="isConfirmed"
        valuePropName="checked"
        rules={[{ type: 'enum', enum: [true], required: true, message: '请先勾选确认' }]}
      >
        <Checkbox>我知道发布后不能撤回，所有用户都要重新确认</Checkbox>
      </Form.Item>
    </FormDrawer>
  );
}
