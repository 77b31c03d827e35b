import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Section, Text, Touchable } from '@/design-system';
import { useIntegrations } from '@/integrations';

import { setItemChecked, useCheckedTitles } from './checklists.store';

type ChecklistItem = Schemas['GuideBlockItem'];

interface ChecklistCardProps {
  guideId: string;
  title: string;
  items: ChecklistItem[];
}

export function ChecklistCard({ guideId, title, items }: ChecklistCardProps): ReactElement {
  const checklistKey = `${guideId}:${title}`;
  const checkedTitles = useCheckedTitles(checklistKey);
  const checkedCount = items.filter((item) => checkedTitles.includes(item.title)).length;
  const progress = (
    <Text variant="caption" font="medium" color="primary">
      {checkedCount === items.length ? '全部备齐' : `已备齐 ${checkedCount}/${items.length}`}
    </Text>
  );
  return (
    <Card className="py-1">
      <Section title={title} action={progress}>
        {items.map((item) => (
          <ChecklistRow
            key={item.title}
            item={item}
            isChecked={checkedTitles.includes(item.title)}
            onChange={(isChecked) => setItemChecked(checklistKey, item.title, isChecked)}
          />
        ))}
      </Section>
    </Card>
  );
}

interface ChecklistRowProps {
  item: ChecklistItem;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function ChecklistRow({ item, isChecked, onChange }: ChecklistRowProps): ReactElement {
  const { system } = useIntegrations();
  return (
    <View className="border-t border-border">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => {
          system.playHaptic();
          onChange(!isChecked);
        }}
        className="flex-row gap-3 py-3"
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isChecked ? 'primary' : 'foreground-muted'}
        />
        <View className="flex-1 gap-0.5">
          <Text color={isChecked ? 'foreground-muted' : 'foreground'}>{item.title}</Text>
          {item.detail ? (
            <Text variant="caption" color="foreground-muted">
              {item.detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}
