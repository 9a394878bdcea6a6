import type { HintOption } from '@rokuscope/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { getTranslucentColor } from '@/constants/theme';
import { getHintColors } from '@/utils/models/hint-colors';

const SWATCH_STYLE = {
  width: 14,
  height: 14,
  borderRadius: 7,
  borderWidth: 1,
  borderColor: getTranslucentColor('textPrimary', 0.35),
};

type HintSwatchProps = { option: Pick<HintOption, 'id'> };

export function HintSwatch({ option }: HintSwatchProps): ReactElement | null {
  const colors = getHintColors(option);
  if (!colors) return null;
  return <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={SWATCH_STYLE} />;
}
