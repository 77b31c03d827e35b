import headphoneArt from '@lobehub/fluent-emoji-3d/assets/1f3a7.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState, ScrollContent, TextCardSkeletons } from '@/components';
import { ArtCircle, Button, Card, ListCard, ListRow, Notice, Screen, Section, Text } from '@/design-system';
import { MinorSafetyRow } from '@/features/policies';

import { CommonQuestions } from './CommonQuestions';
import { useSupportChannelsQuery } from './queries';
import { SupportChannelRow } from './SupportChannelRow';

export function SupportScreen(): ReactElement {
  const query = useSupportChannelsQuery();
  return (
    <Screen title="联系客服">
      <ScrollContent onRefresh={query.refetch}>
        <Card className="flex-row items-center gap-3">
          <ArtCircle source={headphoneArt} tint="green" />
          <View className="flex-1">
            <Text variant="heading">给客服留言</Text>
            <Text variant="caption" color="foreground-muted">
              人工查看和回复
            </Text>
          </View>
          <Button size="small" label="去留言" onPress={() => router.navigate('/feedback')} />
        </Card>
        <QueryState query={query} skeleton={<TextCardSkeletons count={1} />}>
          {(channels) =>
            channels.length > 0 && (
              <ListCard>
                {channels.map((channel, index) => (
                  <SupportChannelRow key={index} channel={channel} />
                ))}
              </ListCard>
            )
          }
        </QueryState>
        <Notice tone="warning" icon="warning">
          客服不会索要密码、验证码或要求转账。
        </Notice>
        <Section title="常见问题">
          <CommonQuestions />
        </Section>
        <ListCard>
          <ListRow
            icon="medkit-outline"
            title="紧急求助"
            value="报警 · 急救"
            onPress={() => router.navigate('/emergency')}
          />
          <MinorSafetyRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
