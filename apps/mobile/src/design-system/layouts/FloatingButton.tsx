import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './Screen';
import { Button } from '../primitives/Button';
import { SHADOWS } from '../tokens/effects';

/** The create action over a list. Pass `hasFloatingButton` to the list, so that its end stays visible. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View className="absolute right-4" style={{ bottom: bottomInset + 12 }}>
      <Button icon="add" label={label} onPress={onPress} style={{ boxShadow: SHADOWS.floating }} />
    </View>
  );
}
