import type { Schemas } from '@jianlin/api-schema';
import { Alert, Card, Tabs, Typography } from 'antd';
import { type ReactElement, useState } from 'react';

import { CreateButton } from '@/components/Buttons';
import { PageLayout } from '@/components/PageLayout';
import { QueryState } from '@/components/QueryState';
import { formatDate } from '@/utils/time';

import { PolicyEditor } from './PolicyEditor';
import { usePolicyQuery } from './queries';

export function PoliciesPage(): ReactElement {
  const policyQuery = usePolicyQuery();
  // The editor keeps the version that it started from, so the server refuses to replace a newer one.
  const [basePolicy, setBasePolicy] = useState<Schemas['Policy']>();

  const draftButton = (
    <CreateButton disabled={!policyQuery.data} onClick={() => setBasePolicy(policyQuery.data)}>
      起草新版本
    </CreateButton>
  );
  return (
    <PageLayout
      title="协议与隐私"
      description="发布新版本后，每位已登录用户都要重新确认一次"
      actions={draftButton}
    >
      <QueryState query={policyQuery}>
        {(policy) => (
          <Card>
            <Alert
              type="success"
              title={`当前是第 ${policy.version} 版，${formatDate(policy.publishedAt)}发布`}
              description={policy.changeSummary}
            />
            <Tabs
              items={[
                { key: 'agreement', label: '用户协议', children: <PolicyText text={policy.agreement} /> },
                { key: 'privacy', label: '隐私政策', children: <PolicyText text={policy.privacyPolicy} /> },
              ]}
            />
          </Card>
        )}
      </QueryState>
      {basePolicy && <PolicyEditor basePolicy={basePolicy} onClose={() => setBasePolicy(undefined)} />}
    </PageLayout>
  );
}

function PolicyText({ text }: { text: string }): ReactElement {
  return (
    <Typography style={{ maxWidth: 760, lineHeight: 1.8 }}>
      {text.split('\n').map((line, index) =>
        line.startsWith('## ') ? (
          <h2 key={index} style={{ fontSize: 16 }}>
            {line.replace('## ', '')}
          </h2>
        ) : (
          <p key={index}>{line.replace(/^- /, '• ')}</p>
        ),
      )}
    </Typography>
  );
}
