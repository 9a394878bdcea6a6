import models from '@rokuscope/shared/data/models.json';
import { applySeatKey, EMPTY_SEAT_DRAFT } from './seat-draft';

const JUGGLER = models.find(({ id }) => id === 'my-juggler-v');
const KEYS = { '>': 'next', '<': 'backspace' };

function typeKeys(keys, previousUnit) {
  return [...keys].reduce(({ draft }, key) => applySeatKey(draft, KEYS[key] ?? key, JUGGLER, previousUnit), {
    draft: EMPTY_SEAT_DRAFT,
  });
}

it('needs only digits for a usual seat after the first', () => {
  expect(typeKeys('32734201416', 326).seat).toMatchObject({ unit: 327, games: 3420, big: 14, reg: 16 });
});

it('skips no field when Next follows an automatic advance', () => {
  expect(typeKeys('327>3420>14>16', 326).seat).toMatchObject({ unit: 327, games: 3420, big: 14, reg: 16 });
});

it('waits while another digit is plausible', () => {
  expect(typeKeys('327>860').draft.field).toBe('games');
});

it('accepts a longer number after a backspace', () => {
  expect(typeKeys('100<1', 999).draft).toMatchObject({ texts: { unit: '1001' } });
});

it('rejects more bonuses than games', () => {
  expect(typeKeys('327>5>99').draft).toMatchObject({ field: 'games', isInvalid: true });
});
