import dividersArt from '@lobehub/fluent-emoji-3d/assets/1f5c2-fe0f.webp';
import { type ReactElement, useState } from 'react';

import { type Tile, TileGrid } from '@/components';
import { Button, Sheet } from '@/design-system';

import { GUIDE_SECTIONS, type GuideSection, SECTION_IDS } from '../guide-sections';

const SHORTCUT_COUNT = 4;

interface SectionTilesProps {
  value: GuideSection | undefined;
  onChange: (section: GuideSection | undefined) => void;
}

/** The first few sections, and a sheet with all of them. Pressing the selected section clears it. */
export function SectionTiles({ value, onChange }: SectionTilesProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSection(section: GuideSection | undefined): void {
    setIsSheetOpen(false);
    onChange(section);
  }

  function buildTile(section: GuideSection): Tile {
    const isSelected = section === value;
    return {
      ...GUIDE_SECTIONS[section],
      isSelected,
      onPress: () => selectSection(isSelected ? undefined : section),
    };
  }

  const sheetTile: Tile = {
    label: '全部',
    art: dividersArt,
    tint: 'amber',
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <TileGrid
        columnCount={SHORTCUT_COUNT + 1}
        tiles={[...listShortcuts(value).map(buildTile), sheetTile]}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="全部板块"
        footer={
          <Button
            variant="secondary"
            label="不限板块"
            className="flex-1"
            onPress={() => selectSection(undefined)}
          />
        }
        onClose={() => setIsSheetOpen(false)}
      >
        <TileGrid hasCard={false} tiles={SECTION_IDS.map(buildTile)} />
      </Sheet>
    </>
  );
}

/** A section picked in the sheet takes the last shortcut, so that the selection is always on screen. */
function listShortcuts(selected: GuideSection | undefined): GuideSection[] {
  const shortcuts = SECTION_IDS.slice(0, SHORTCUT_COUNT);
  return !selected || shortcuts.includes(selected) ? shortcuts : [...shortcuts.slice(0, -1), selected];
}
