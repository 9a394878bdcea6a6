import type { Verdict } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export const VERDICT_STYLES: Record<Verdict, { tone: Exclude<Tone, 'neutral'>; icon: IconName }> = {
  keep: { tone: 'success', icon: 'checkmark-circle' },
  continue: { tone: 'info', icon: 'eye' },
  undecided: { tone: 'warning', icon: 'help-circle' },
  quit: { tone: 'error', icon: 'stop-circle' },
};

type VerdictTagProps = { verdict: Verdict };

export function VerdictTag({ verdict }: VerdictTagProps): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`estimate.${verdict}`)} {...VERDICT_STYLES[verdict]} />;
}
