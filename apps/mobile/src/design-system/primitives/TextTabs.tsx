import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Option } from './ChipGroup';
import { TabIndicator } from './TabIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextTabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs within a screen. They scroll sideways when they do not fit, and have 10 points of padding at each end. */
export function TextTabs<Value extends string>({
  options,
  value,
  onChange,
}: TextTabsProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = tabCenters[value];

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, (selectedCenter ?? 0) - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <View className="shrink">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabCenters((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
                }
                className="min-h-11 justify-center px-2.5"
              >
                <Text
                  font={isSelected ? 'bold' : 'regular'}
                  color={isSelected ? 'foreground' : 'foreground-muted'}
                  style={{ transform: [{ scale: isSelected ? 1.12 : 1 }] }}
                >
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
          {selectedCenter !== undefined && <TabIndicator centerX={selectedCenter} edge="bottom" />}
        </View>
      </ScrollView>
    </View>
  );
}
