import { MAX_GAMES } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeypadField, Text } from '@/components/ui';
import { parseNumberFields } from '@/utils/parse-number-fields';
import { setGames } from '@/utils/play-sessions/counting';
import { CountFormSheet, type CountSheetProps } from './CountFormSheet';

export function ConfirmGamesSheet({ counts, ...props }: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { counters, gamesLabel } = props.machine;
  return (
    <CountFormSheet
      {...props}
      title={t('counter.confirmGames')}
      submitLabel={t('estimate.askAi')}
      defaultValues={{ games: String(counts.games) }}
      applyValues={(values) => setGames(counts, counters, parseNumberFields(values).games)}
      renderFields={({ control }) => (
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t('counter.confirmGamesHint')}
          </Text>
          <KeypadField control={control} name="games" label={gamesLabel} max={MAX_GAMES} />
        </>
      )}
    />
  );
}
