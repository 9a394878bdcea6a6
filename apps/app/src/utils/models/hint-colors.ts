import type { HintOption } from '@rokuscope/shared';

type Gradient = readonly [string, string, ...string[]];

/** The colours that machines show; they are independent of the app's theme. */
const GRADIENTS = new Map<string, Gradient>([
  ['white', ['#FFFFFF', '#E4E0E8']],
  ['black', ['#3A3540', '#000000']],
  ['blue', ['#6FA8FF', '#4C8DF6']],
  ['yellow', ['#FFE45E', '#FFD92E']],
  ['green', ['#45DE9D', '#2BC483']],
  ['red', ['#FF6B6B', '#F04444']],
  ['purple', ['#B98CFF', '#9A5CF5']],
  ['bronze', ['#E3A272', '#9A5A2C']],
  ['silver', ['#EEF1F5', '#8D96A3']],
  ['gold', ['#FFE9A3', '#C8921A']],
  ['rainbow', ['#FF5C5C', '#FFD45E', '#45DE9D', '#6FA8FF', '#B98CFF']],
]);

/** Returns the gradient of the colour with which the option's id starts, as in "gold" or "light-blue-steady". */
export function getHintColors({ id }: Pick<HintOption, 'id'>): Gradient | undefined {
  return GRADIENTS.get(id.replace(/^light-/, '').split('-')[0]);
}
