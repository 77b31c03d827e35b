import { getRentPosition } from './rent-scale';

const REFERENCE = { listingCount: 10, lowerQuartileUsd: 400, medianUsd: 500, upperQuartileUsd: 700 };

it.each([
  [400, 20],
  [500, 50],
  [600, 65],
  [700, 80],
])('positions a rent of %d at %d%% of the bar', (rentUsd, expected) => {
  expect(getRentPosition(rentUsd, REFERENCE)).toBe(expected);
});

it('keeps an outlier on the bar', () => {
  expect([getRentPosition(1, REFERENCE), getRentPosition(9000, REFERENCE)]).toEqual([8, 92]);
});

it('positions rents when all quartiles are equal', () => {
  const uniform = { ...REFERENCE, lowerQuartileUsd: 500, upperQuartileUsd: 500 };

  expect([450, 500, 550].map((rentUsd) => getRentPosition(rentUsd, uniform))).toEqual([8, 50, 92]);
});
