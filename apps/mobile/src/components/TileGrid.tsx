import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArtCircle, type ArtSource, Card, Skeleton, Text, type Tint, Touchable } from '@/design-system';

export interface Tile {
  label: string;
  caption?: string;
  art: ArtSource;
  tint?: Tint;
  isSelected?: boolean;
  onPress: () => void;
}

interface TileGridProps {
  tiles: Tile[];
  columnCount?: number;
  /** Skeleton tiles shown before `tiles`. */
  pendingTileCount?: number;
  /** False in a sheet, which is a surface already. */
  hasCard?: boolean;
}

/** A card of round tiles. */
export function TileGrid({
  tiles,
  columnCount = 4,
  pendingTileCount = 0,
  hasCard = true,
}: TileGridProps): ReactElement {
  const cellStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` } as const;
  const Container = hasCard ? Card : View;
  return (
    <Container className="flex-row flex-wrap px-1.5 py-2">
      {Array.from({ length: pendingTileCount }, (_, index) => (
        <View key={index} className="items-center gap-2.5 py-2" style={cellStyle}>
          <Skeleton className="h-[54px] w-[54px]" />
          <Skeleton className="mb-0.5 h-3 w-12" />
        </View>
      ))}
      {tiles.map(({ label, caption, art, tint, isSelected, onPress }) => (
        <Touchable key={label} onPress={onPress} className="items-center py-2" style={cellStyle}>
          <ArtCircle source={art} tint={tint} size={columnCount > 4 ? 50 : 54} />
          <Text
            variant="caption"
            font={isSelected ? 'bold' : 'medium'}
            color={isSelected ? 'primary' : 'foreground'}
            className="mt-[5px] text-center"
          >
            {label}
          </Text>
          {caption ? (
            <Text variant="micro" color="foreground-muted">
              {caption}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </Container>
  );
}
