import { useCatalog } from '@/services/catalog';
import { type SavedLocation, saveLocation } from '@/store/user-location.store';
import { type Coordinates, findNearest } from '@/utils/geo';

/** Saves a point as the user's location and selects the directory city nearest to it. */
export function useSavePoint(): (point: Coordinates, source: SavedLocation['source']) => void {
  const { directoryCities } = useCatalog();
  return (point, source) => saveLocation(point, source, findNearest(directoryCities, point)?.id);
}
