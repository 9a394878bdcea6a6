import type { Rarity } from '@/api/generated/client';
import { COLORS, SETTING_COLORS, type Tone } from './theme';

/** Height ÷ width. */
export const CARD_HEIGHT_RATIO = 1.4;

export const RARITIES_DESCENDING: Rarity[] = ['SR', 'R', 'N'];

type RarityStyle = { color: string; frameColors: [string, string, ...string[]]; tone: Tone };

const [slate, blue, violet, pink, orange, gold] = SETTING_COLORS;

export const RARITY_STYLES: Record<Rarity, RarityStyle> = {
  N: { color: COLORS.textSecondary, frameColors: [COLORS.textSecondary, slate], tone: 'neutral' },
  R: { color: COLORS.onSecondaryContainer, frameColors: [violet, COLORS.secondary, blue], tone: 'secondary' },
  SR: { color: gold, frameColors: [gold, orange, pink], tone: 'warning' },
};

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export const TEAR_DURATION_MS = 1500;

/** How long a card stays face down before it flips. */
export const FLIP_DELAY_MS: Record<Rarity, number> = { N: 350, R: 550, SR: 1600 };
