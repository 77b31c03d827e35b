import type { Schemas } from '@jianlin/api-schema';
import { Alert, Form, Select } from 'antd';
import { type ReactElement, useState } from 'react';

import { FormDrawer } from '@/components/FormDrawer';
import { useUsersQuery } from '@/features/users/queries';
import { getErrorMessage } from '@/services/api-error';
import { joinLabels } from '@/utils/text';

import { setOwner } from './queries';

interface OwnerFormValues {
  owner?: { value: string; label: string };
}

export function OwnerEditor({
  merchant: { id, owner, ownerVersion, profile },
  onClose,
}: {
  merchant: Schemas['AdminMerchant'];
  onClose: () => void;
}): ReactElement {
  const [query, setQuery] = useState('');
  const { data: users = [], isPending, error } = useUsersQuery({ query: query.trim() || undefined });
  const options = users.map((user) => ({
    value: user.id,
    label: joinLabels(user.nickname, user.phone, user.email),
  }));
  const emptyText = isPending ? '正在查找' : '没有找到用户';

  return (
    <FormDrawer<OwnerFormValues>
      title="变更店主"
      width={520}
      initialValues={{ owner: owner && { value: owner.id, label: owner.nickname } }}
      onSubmit={(values) => setOwner(id, values.owner?.value, ownerVersion)}
      onClose={onClose}
    >
      <Form.Item name="owner" label={`“${profile.name}”的店主`} extra="清空后保存，这家店会回到未认领状态">
        <Select
          labelInValue
          allowClear
          placeholder="输入昵称、手机号或邮箱查找"
          options={options}
          loading={isPending}
          notFoundContent={error ? getErrorMessage(error) : emptyText}
          showSearch={{ filterOption: false, onSearch: setQuery }}
        />
      </Form.Item>
      <Alert type="warning" showIcon title="请先核实对方身份。新店主对这家店写过的评价会被删除。" />
    </FormDrawer>
  );
}
