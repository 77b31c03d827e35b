import { CloseOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Button, Checkbox, Flex, Form, Input } from 'antd';
import type { ReactElement } from 'react';

import { RowButton } from '@/components/Buttons';

type Intervals = Schemas['OpeningInterval'][];

const WEEKDAYS = ['周一', '周二', '周三', '周四', '周五', '周六', '周日'];
const DEFAULT_INTERVAL = { open: '09:00', close: '21:00' };
const MAX_INTERVALS_PER_DAY = 4;

async function validateHours(_rule: unknown, hours: Intervals[] = []): Promise<void> {
  if (hours.flat().some(({ open, close }) => !open || !close)) throw new Error('请填写完整的开始和结束时间');
}

/** The field "hours", which is undefined while the hours are unknown. */
export function HoursField(): ReactElement {
  return (
    <Form.Item name="hours" label="营业时间" rules={[{ validator: validateHours }]}>
      <HoursInput />
    </Form.Item>
  );
}

interface HoursInputProps {
  id?: string;
  value?: Intervals[];
  onChange?: (hours: Intervals[] | undefined) => void;
}

function HoursInput({ id, value: hours, onChange }: HoursInputProps): ReactElement {
  const applyToEveryDay = (intervals: Intervals) => onChange?.(WEEKDAYS.map(() => intervals));
  return (
    <Flex id={id} className="inset-panel" vertical gap={8}>
      <Checkbox
        checked={hours !== undefined}
        onChange={() => (hours ? onChange?.(undefined) : applyToEveryDay([DEFAULT_INTERVAL]))}
      >
        已知营业时间 <span className="caption">金边时间；结束不晚于开始，表示营业到次日</span>
      </Checkbox>
      {hours?.map((intervals, dayIndex) => (
        <Flex key={dayIndex} role="group" aria-label={WEEKDAYS[dayIndex]} gap={12} align="baseline">
          <span style={{ flex: 'none' }}>{WEEKDAYS[dayIndex]}</span>
          <IntervalsInput
            intervals={intervals}
            onChange={(changed) => onChange?.(hours.with(dayIndex, changed))}
          />
          {dayIndex === 0 && <RowButton onClick={() => applyToEveryDay(intervals)}>用于每天</RowButton>}
        </Flex>
      ))}
    </Flex>
  );
}

function IntervalsInput({
  intervals,
  onChange,
}: {
  intervals: Intervals;
  onChange: (intervals: Intervals) => void;
}): ReactElement {
  return (
    <Flex gap={8} align="baseline" wrap flex={1}>
      {intervals.length === 0 && <span className="caption">休息</span>}
      {intervals.map(({ open, close }, index) => (
        <Flex key={index} gap={4} align="baseline">
          <Input
            type="time"
            size="small"
            aria-label="开始时间"
            value={open}
            onChange={({ target }) => onChange(intervals.with(index, { open: target.value, close }))}
          />
          –{/* A time input cannot show 24:00. */}
          <Input
            type="time"
            size="small"
            aria-label="结束时间"
            value={close.replace('24:00', '00:00')}
            onChange={({ target }) =>
              onChange(intervals.with(index, { open, close: target.value.replace('00:00', '24:00') }))
            }
          />
          <Button
            type="text"
            size="small"
            aria-label="删除时段"
            icon={<CloseOutlined />}
            style={{ flex: 'none' }}
            onClick={() => onChange(intervals.toSpliced(index, 1))}
          />
        </Flex>
      ))}
      {intervals.length < MAX_INTERVALS_PER_DAY && (
        <RowButton onClick={() => onChange([...intervals, DEFAULT_INTERVAL])}>加时段</RowButton>
      )}
    </Flex>
  );
}
