import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from '@/components';
import { Icon, Text, Touchable } from '@/design-system';
import { useIntegrations } from '@/integrations';

import { STAR_LABELS } from './review-form';

/** Picks 1 to 5 stars. The value 0 means that none is picked yet. */
export function StarsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { system } = useIntegrations();
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
          {[1, 2, 3, 4, 5].map((stars) => (
            <Touchable
              key={stars}
              role="radio"
              aria-label={`${stars} 星，${STAR_LABELS[stars]}`}
              aria-checked={stars === value}
              onPress={() => {
                system.playHaptic();
                onChange(stars);
              }}
              className="h-11 w-11 items-center justify-center"
            >
              <Icon
                name={stars <= value ? 'star' : 'star-outline'}
                size={32}
                color={stars <= value ? 'accent' : 'foreground-muted'}
              />
            </Touchable>
          ))}
        </View>
        <Text font="bold" color="warning">
          {STAR_LABELS[value]}
        </Text>
      </View>
    </FieldFrame>
  );
}
