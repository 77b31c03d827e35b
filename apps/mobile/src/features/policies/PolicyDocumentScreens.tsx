import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState, ScrollContent, TextCardSkeletons } from '@/components';
import { Card, ListCard, Screen, Text } from '@/design-system';
import { formatFullDate } from '@/utils/time';

import { MinorSafetyRow } from './MinorSafetyRow';
import { usePolicyQuery } from './queries';

const HEADING_MARKER = '## ';
const LIST_MARKER = '- ';

export function AgreementScreen(): ReactElement {
  return (
    <Screen title="用户协议">
      <ScrollContent>
        <PolicyDocument name="agreement" />
        <ListCard>
          <MinorSafetyRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

export function PrivacyPolicyScreen(): ReactElement {
  return (
    <Screen title="隐私政策">
      <ScrollContent>
        <PolicyDocument name="privacyPolicy" />
      </ScrollContent>
    </Screen>
  );
}

function PolicyDocument({ name }: { name: 'agreement' | 'privacyPolicy' }): ReactElement {
  const query = usePolicyQuery();
  return (
    <QueryState query={query} skeleton={<TextCardSkeletons count={5} />}>
      {(policy) => (
        <Card className="gap-2.5">
          <Text variant="caption" color="foreground-muted">
            {`第 ${policy.version} 版 · ${formatFullDate(policy.publishedAt)}起生效`}
          </Text>
          {policy[name].split('\n').map((line, index) => (
            <PolicyLine key={index} line={line.trim()} />
          ))}
        </Card>
      )}
    </QueryState>
  );
}

function PolicyLine({ line }: { line: string }): ReactElement | null {
  if (line === '') return null;
  if (line.startsWith(HEADING_MARKER)) {
    return (
      <Text role="heading" variant="heading" className="mt-3">
        {line.slice(HEADING_MARKER.length)}
      </Text>
    );
  }
  const isListItem = line.startsWith(LIST_MARKER);
  return (
    <View className="flex-row gap-2.5">
      {isListItem && <View className="mt-[11px] h-1.5 w-1.5 rounded-full bg-primary" />}
      <Text selectable variant="article" color="foreground-secondary" className="flex-1">
        {isListItem ? line.slice(LIST_MARKER.length) : line}
      </Text>
    </View>
  );
}
