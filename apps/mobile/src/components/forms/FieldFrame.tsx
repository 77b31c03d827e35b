import { type PropsWithChildren, type ReactElement, use, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/design-system';

import { ScrollToFieldContext } from './FormScreen';

interface FieldFrameProps extends PropsWithChildren {
  /** `field.ref` of `useController`: a failed submit scrolls here when this is the first invalid field. */
  fieldRef: RefCallBack;
  error: string | undefined;
  /** Shown in a column to the left of the control, as in a `ListCard` of fields. */
  rowLabel?: string;
}

/** Wraps any form control with its error. */
export function FieldFrame({ fieldRef, error, rowLabel, children }: FieldFrameProps): ReactElement {
  const frameRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);

  useImperativeHandle(
    fieldRef,
    () => ({ focus: () => frameRef.current && scrollToField(frameRef.current) }),
    [scrollToField],
  );

  return (
    <View ref={frameRef} collapsable={false} className="flex-row">
      {rowLabel ? (
        <Text color="foreground-secondary" className="min-w-[76px] py-[15px] pr-3">
          {rowLabel}
        </Text>
      ) : null}
      <View className="flex-1">
        {children}
        {error ? (
          <Text
            role="alert"
            variant="caption"
            color="danger"
            className={rowLabel ? '-mt-2 pb-2.5' : 'pb-2 pt-1'}
          >
            {error}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
