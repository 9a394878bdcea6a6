/** docs/calm-chat.md lists the source of each entry. `id` selects its texts in messages/help-lines.ts. */
export const HELP_LINES = [
  { id: 'supportCall', region: 'japan', phoneNumber: '0120-683-705' },
  { id: 'recoverySupport', region: 'japan', phoneNumber: '050-3541-6420' },
  { id: 'yorisoi', region: 'japan', phoneNumber: '0120-279-338' },
  { id: 'korea', region: 'abroad', phoneNumber: '1336' },
  { id: 'taiwan', region: 'abroad', phoneNumber: '1925' },
  { id: 'unitedStates', region: 'abroad', phoneNumber: '1-800-522-4700' },
] as const;

export type HelpLine = (typeof HELP_LINES)[number];
