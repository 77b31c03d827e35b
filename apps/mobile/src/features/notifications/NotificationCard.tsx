import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { POST_KINDS, RejectionNotice } from '@/components';
import { Card, Icon, type IconName, Text, type Tone, TONES } from '@/design-system';
import { useRelativeTime } from '@/store/clock.store';
import { cn } from '@/utils/cn';

const RESULTS: Record<Schemas['ModerationResult'], { label: string; icon: IconName; tone: Tone }> = {
  approved: { label: '已通过审核', icon: 'checkmark-circle', tone: 'primary' },
  rejected: { label: '未通过审核', icon: 'close-circle', tone: 'danger' },
  removed: { label: '已被下架', icon: 'eye-off', tone: 'warning' },
};

interface NotificationCardProps {
  notification: Schemas['Notification'];
  /** Says where `onPress` leads. */
  actionLabel: string;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  actionLabel,
  onPress,
}: NotificationCardProps): ReactElement {
  const { post, postTitle, result, reason, isRead, createdAt } = notification;
  const { label, icon, tone } = RESULTS[result];
  const age = useRelativeTime(createdAt);

  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <View className={cn('h-10 w-10 items-center justify-center rounded-full', TONES[tone].background)}>
        <Icon name={icon} size={22} color={TONES[tone].color} />
      </View>
      <View className="flex-1 gap-2">
        <View>
          <View className="flex-row items-center gap-2">
            <Text variant="heading" font={isRead ? 'medium' : 'bold'} className="flex-1">
              {`你的${POST_KINDS[post.kind].label}${label}`}
            </Text>
            {!isRead && <View role="img" aria-label="未读" className="h-2 w-2 rounded-full bg-danger" />}
          </View>
          <Text color="foreground-secondary" numberOfLines={2}>
            {postTitle}
          </Text>
        </View>
        <RejectionNotice reason={reason} />
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" color="foreground-muted" className="flex-1">
            {age}
          </Text>
          <Text variant="caption" font="medium" color="primary">
            {actionLabel}
          </Text>
          <Icon name="chevron-forward" size={14} color="primary" />
        </View>
      </View>
    </Card>
  );
}
