import { normalized } from './space';

/** One soft light and one sun, as shares of full brightness. The sun is fixed in the world. */
export const LIGHTING = {
  ambient: 0.5,
  sun: 0.75,
  towardsSun: normalized([-0.45, 0.75, 0.65]),
};
