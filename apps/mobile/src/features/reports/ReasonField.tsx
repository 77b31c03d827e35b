import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame } from '@/components';
import { Icon, Text, Touchable } from '@/design-system';
import { cn } from '@/utils/cn';

import { REPORT_REASONS, type ReportDetails, type ReportFormValues } from './report-form';

export function ReasonField({
  control,
}: {
  control: Control<ReportFormValues, unknown, ReportDetails>;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'reason' });
  const { ref: fieldRef, value, onChange } = field;

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="举报原因" className="-m-1 flex-row flex-wrap">
        {REPORT_REASONS.map((reason) => {
          const isSelected = reason.value === value;
          return (
            <View key={reason.value} className="w-1/2 p-1">
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(reason.value)}
                className={cn(
                  'min-h-12 grow flex-row items-center gap-2 rounded-input px-3 py-1',
                  isSelected ? 'bg-primary-subtle' : 'bg-surface-muted',
                )}
              >
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={18}
                  color={isSelected ? 'primary' : 'foreground-muted'}
                />
                <Text
                  font={isSelected ? 'bold' : 'regular'}
                  color={isSelected ? 'primary' : 'foreground'}
                  className="flex-1"
                >
                  {reason.label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}
