import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepList } from '@/components';
import { Card, Notice, SectionCard, Text } from '@/design-system';

import { ChecklistCard } from './ChecklistCard';

/** One part of an editorial guide's text. */
export function GuideBlock({
  guideId,
  block,
}: {
  guideId: string;
  block: Schemas['GuideBlock'];
}): ReactElement {
  const { type, text, items = [] } = block;
  switch (type) {
    case 'heading':
      return (
        <Text role="heading" variant="title" className="-mb-1 mt-2">
          {text}
        </Text>
      );
    case 'paragraph':
      return <Paragraph text={text} />;
    case 'notice':
      return (
        <Notice tone="warning" icon="alert-circle">
          {text}
        </Notice>
      );
    case 'steps':
      return (
        <SectionCard title={text}>
          <StepList steps={items} />
        </SectionCard>
      );
    case 'checklist':
      return <ChecklistCard guideId={guideId} title={text} items={items} />;
    case 'facts':
      return <FactsCard title={text} facts={items} />;
  }
}

export function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <Text selectable variant="article" color="foreground-secondary">
      {text}
    </Text>
  );
}

function FactsCard({ title, facts }: { title: string; facts: Schemas['GuideBlockItem'][] }): ReactElement {
  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading" className="mb-0.5">
        {title}
      </Text>
      {facts.map((fact) => (
        <View key={fact.title} className="gap-0.5 rounded-input bg-canvas px-3 py-2.5">
          <Text variant="caption" font="medium" color="primary">
            {fact.title}
          </Text>
          {fact.detail ? <Text selectable>{fact.detail}</Text> : null}
        </View>
      ))}
    </Card>
  );
}
