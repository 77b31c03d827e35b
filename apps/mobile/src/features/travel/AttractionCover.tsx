import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components';

import { SceneDrawing } from './cover/SceneDrawing';

type Attraction = Schemas['AttractionSummary'];

export function DrawnCover({ attraction }: { attraction: Attraction }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <SceneDrawing sceneName={attraction.scene} lightingName={attraction.lighting} />
    </View>
  );
}

interface AttractionCoverProps {
  attraction: Attraction;
  size?: 'thumbnail' | 'display';
  className: string;
}

/** The first photo, or the drawn scene when there is none. */
export function AttractionCover({ attraction, ...photoProps }: AttractionCoverProps): ReactElement {
  return <Photo image={attraction.cover} fallback={<DrawnCover attraction={attraction} />} {...photoProps} />;
}
