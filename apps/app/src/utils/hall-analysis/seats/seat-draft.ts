import type { SlotModel } from '@rokuscope/shared';
import { applyKeypadKey, type KeypadKey } from '@/utils/apply-keypad-key';
import { findMissesCeiling, getMaxCeilingCount, listSeatFields, type Seat, type SeatField } from './seats';

export type SeatKey = KeypadKey | 'next';

/** The seat that is being typed. */
export type SeatDraft = {
  texts: Partial<Record<SeatField, string>>;
  field: SeatField;
  /** When false, the next digit replaces the text of `field`. */
  hasTyped: boolean;
  /** The last attempt to submit had more bonuses than games. */
  isInvalid?: boolean;
  /** The unit number of the listed seat that is being edited. */
  editedUnit?: number;
};

type SeatKeyResult = { draft: SeatDraft } | { seat: Seat };

export const EMPTY_SEAT_DRAFT: SeatDraft = { texts: {}, field: 'unit', hasTyped: false };

const MAX_DIGIT_COUNT = 5;

// These bounds only decide when the keypad advances to the next field. A player can return to the field with
// backspace and type a larger number.
const MAX_USUAL_GAMES = 11_000;
const MIN_USUAL_GAMES_PER_BONUS = 100;
const BONUS_MARGIN = 5;

/** Selects the field after the unit number, because an edit usually updates the counts. */
export function createSeatDraft(seat: Seat, model: SlotModel): SeatDraft {
  const fields = listSeatFields(model);
  const texts = Object.fromEntries(fields.map((field) => [field, String(seat[field])]));
  return { texts, field: fields[1], hasTyped: false, editedUnit: seat.unit };
}

export function selectSeatField(draft: SeatDraft, field: SeatField): SeatDraft {
  return { ...draft, field, hasTyped: false };
}

function getUsualMaximum({ field, texts }: SeatDraft, model: SlotModel): number {
  if (field === 'games') return MAX_USUAL_GAMES;
  if (field === 'misses') return findMissesCeiling(model)?.limit ?? 0;
  if (field === 'ceilingCount') return getMaxCeilingCount(model);
  return Number(texts.games || MAX_USUAL_GAMES) / MIN_USUAL_GAMES_PER_BONUS + BONUS_MARGIN;
}

/**
 * True when another digit would exceed the field's usual maximum. A unit number is complete when it has as many
 * digits as `previousUnit`.
 */
function isFieldComplete(draft: SeatDraft, model: SlotModel, previousUnit: number | undefined): boolean {
  const text = draft.texts[draft.field] ?? '';
  if (draft.field === 'unit') return text !== '0' && text.length === previousUnit?.toString().length;
  return text === '0' || Number(text) * 10 > getUsualMaximum(draft, model);
}

/** Selects the next field. After the last one, it selects an empty field or returns the finished seat. */
function advanceDraft(draft: SeatDraft, fields: SeatField[]): SeatKeyResult {
  const nextField = fields.at(fields.indexOf(draft.field) + 1) ?? fields.find((field) => !draft.texts[field]);
  if (nextField) return { draft: selectSeatField(draft, nextField) };

  const seat: Seat = { unit: 0, games: 0, big: 0, reg: 0, ceilingCount: 0, misses: 0 };
  for (const field of fields) seat[field] = Number(draft.texts[field]);
  if (seat.big + seat.reg > seat.games)
    return { draft: { ...selectSeatField(draft, 'games'), isInvalid: true } };
  return { seat };
}

/** 'next' does nothing in an empty field, so pressing it after the keypad has advanced by itself skips no field. */
export function applySeatKey(
  draft: SeatDraft,
  key: SeatKey,
  model: SlotModel,
  previousUnit: number | undefined,
): SeatKeyResult {
  const fields = listSeatFields(model);
  const text = draft.texts[draft.field] ?? '';
  if (key === 'next') return text === '' ? { draft } : advanceDraft(draft, fields);
  if (key === 'backspace' && text === '') {
    const field = fields[Math.max(0, fields.indexOf(draft.field) - 1)];
    return { draft: { ...draft, field, hasTyped: true } };
  }

  const nextText = applyKeypadKey(draft.hasTyped || key === 'backspace' ? text : '', key);
  const texts = { ...draft.texts, [draft.field]: nextText.slice(0, MAX_DIGIT_COUNT) };
  const nextDraft = { ...draft, texts, hasTyped: true, isInvalid: false };
  const isComplete = key !== 'backspace' && isFieldComplete(nextDraft, model, previousUnit);
  return isComplete ? advanceDraft(nextDraft, fields) : { draft: nextDraft };
}
