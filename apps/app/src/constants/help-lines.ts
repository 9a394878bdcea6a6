/** Yorisoi Hotline, which takes calls on any subject 24 hours a day. */
export const YORISOI_NUMBER = '0120-279-338';

export const EMERGENCY_NUMBERS = [
  { id: 'ambulance', phoneNumber: '119' },
  { id: 'police', phoneNumber: '110' },
] as const;

/** docs/calm-chat.md lists the source of each entry. `id` selects its texts in messages/help-lines.ts. */
export const HELP_LINES = [
  { id: 'yorisoi', region: 'japan', phoneNumber: YORISOI_NUMBER, regionalNumber: '0120-279-226' },
  { id: 'supportCall', region: 'japan', phoneNumber: '0120-683-705' },
  { id: 'recoverySupport', region: 'japan', phoneNumber: '050-3541-6420' },
  { id: 'korea', region: 'abroad', phoneNumber: '1336' },
  { id: 'taiwan', region: 'abroad', phoneNumber: '1925' },
  { id: 'unitedStates', region: 'abroad', phoneNumber: '1-800-697-3738' },
] as const;

export type HelpLine = (typeof HELP_LINES)[number];
