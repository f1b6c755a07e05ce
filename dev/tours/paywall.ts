import type {Tour} from '../scripts/screens';

export const tour: Tour = async (app, snap) => {
  await app.open('/?sample=free');
  await app.tap('Add a show');
  await snap('offer');
};
