import compassArt from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StateView } from '@/components';
import { ListCard, Section } from '@/design-system';
import { useNowMs } from '@/store/clock.store';
import { useVisits, type Visit } from '@/store/history.store';
import { DAY_MS, formatDate } from '@/utils/time';

import { VisitRow } from './VisitRow';

export function VisitList(): ReactElement | ReactElement[] {
  const visits = useVisits();
  const nowMs = useNowMs();

  if (visits.length === 0) {
    return (
      <StateView
        art={compassArt}
        title="还没有浏览记录"
        message="看过的商家、指南、房源和景点会留在这里"
        action={{ label: '去逛逛', onPress: () => router.dismissTo('/') }}
      />
    );
  }

  const days = [...new Set(visits.map((visit) => formatDay(visit, nowMs)))];
  return days.map((day) => (
    <Section key={day} title={day}>
      <ListCard>
        {visits
          .filter((visit) => formatDay(visit, nowMs) === day)
          .map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
      </ListCard>
    </Section>
  ));
}

function formatDay({ visitedAtMs }: Visit, nowMs: number): string {
  const date = formatDate(visitedAtMs, nowMs);
  if (date === formatDate(nowMs, nowMs)) return '今天';
  return date === formatDate(nowMs - DAY_MS, nowMs) ? '昨天' : date;
}
