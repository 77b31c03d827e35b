import type { components } from './schema.gen';

export type { operations, paths } from './schema.gen';
export type Schemas = components['schemas'];
