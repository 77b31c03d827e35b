import type { Box } from './painter';

export const SCENE_WIDTH = 800;
export const SCENE_HEIGHT = 600;
export const SCENE_BOX: Box = [0, 0, SCENE_WIDTH, SCENE_HEIGHT];

/** Code points of Fluent emoji. */
export const EMOJI = {
  lantern: '1f3ee',
  laptop: '1f4bb',
  lotion: '1f9f4',
  palm: '1f334',
  parcel: '1f4e6',
  plant: '1fab4',
  pot: '1f372',
  scooter: '1f6f5',
  teapot: '1fad6',
  truck: '1f69a',
};
