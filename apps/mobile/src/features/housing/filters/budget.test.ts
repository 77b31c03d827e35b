import { toggleBracket } from './budget';

const BRACKET = { minPriceUsd: 300, maxPriceUsd: 400 };

it('extends the budget to an open-ended bracket', () => {
  expect(toggleBracket(BRACKET, { maxPriceUsd: 200 })).toEqual({ maxPriceUsd: 400 });
});

it('narrows the budget to a bracket inside it', () => {
  expect(toggleBracket({ minPriceUsd: 200, maxPriceUsd: 800 }, BRACKET)).toEqual(BRACKET);
});

it('clears the budget when its only bracket is pressed again', () => {
  expect(toggleBracket(BRACKET, BRACKET)).toEqual({});
});
