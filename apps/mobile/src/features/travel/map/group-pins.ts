import type { Bounds, Coordinates } from '@/utils/geo';

/** About how many pins fit side by side on a phone. */
const PINS_PER_ROW = 10;
/** In a viewport narrower than this (about 2 km) nothing is grouped, so every pin can be reached. */
const MIN_GROUPED_SPAN_DEGREES = 0.02;

export type PinGroup<Item> = [Item, ...Item[]];

/** Groups the items whose pins would overlap in `viewport`. A group is drawn at its first item. */
export function groupPins<Item extends { location: Coordinates }>(
  items: Item[],
  viewport: Bounds | undefined,
): PinGroup<Item>[] {
  const span = viewport ? viewport.east - viewport.west : 0;
  const pinDegrees = span < MIN_GROUPED_SPAN_DEGREES ? 0 : span / PINS_PER_ROW;
  const groups: PinGroup<Item>[] = [];
  for (const item of items) {
    const { lat, lng } = item.location;
    const group = groups.find(
      ([{ location }]) => Math.hypot(location.lat - lat, location.lng - lng) < pinDegrees,
    );
    if (group) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}
