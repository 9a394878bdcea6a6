import type { SlotModel } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ListRow, Text } from '@/components/ui';
import { useCounterTexts } from '@/hooks/play-sessions/use-counter-texts';
import { formatGames } from '@/utils/format-number';
import { getCounterLayout } from '@/utils/play-sessions/counter-layout';
import { getSeatEntry, listHits } from '@/utils/play-sessions/entries/hit-log';
import { createEditRequest, type CounterTabProps } from './counter-tab';
import { CounterTile } from './CounterTile';
import { HitRow } from './HitRow';

/** Older hits are collapsed, so the rows rendered per tap do not grow with the session. */
const RECENT_HIT_COUNT = 5;

type HitsTabProps = CounterTabProps & { model: SlotModel };

export function HitsTab({ session, machine, model, onTap, onOpenSheet }: HitsTabProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const getTexts = useCounterTexts(session, machine);
  const { logged, primary } = getCounterLayout(machine.counters, model);
  const tileCounters = logged
    .filter(({ key, subsetOf }) => !subsetOf || key in session.koyaku)
    .concat(primary ?? []);
  const hits = listHits(session).reverse();
  const seat = getSeatEntry(session);

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {tileCounters.map((counter) => (
          <CounterTile
            key={counter.key}
            {...getTexts(counter)}
            size="medium"
            tone={counter === primary ? 'secondary' : 'neutral'}
            hasPlusIcon={counter === primary}
            isDisabled={session.status === 'ended'}
            onPress={() => (counter === primary ? onTap(counter, 1) : onOpenSheet({ type: 'hit' }))}
            onLongPress={() => onOpenSheet(createEditRequest(counter))}
          />
        ))}
      </View>
      <Card className="px-4 py-1">
        {hits.length === 0 && (
          <Text variant="bodySmall" color="textTertiary" className="py-2">
            {t('hits.empty')}
          </Text>
        )}
        {(isExpanded ? hits : hits.slice(0, RECENT_HIT_COUNT)).map(({ hit, entryIndex }, index) => (
          <HitRow
            key={entryIndex}
            model={model}
            hit={hit}
            hitNumber={hits.length - index}
            isNewest={index === 0}
            onPress={() => onOpenSheet({ type: 'entry', entryIndex })}
          />
        ))}
        {!isExpanded && hits.length > RECENT_HIT_COUNT && (
          <Button
            variant="plain"
            size="small"
            label={t('entries.showEarlier')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      <Card className="px-4 py-1">
        <ListRow
          icon="enter"
          title={t('hits.seat')}
          description={seat ? t('counter.rangeFrom', { games: formatGames(seat.games) }) : t('hits.seatHint')}
          onPress={() => onOpenSheet({ type: 'seat' })}
        />
        <ListRow
          icon="keypad"
          title={`${machine.gamesLabel} ${formatGames(session.games)}`}
          description={t('hits.totalsHint')}
          onPress={() => onOpenSheet({ type: 'totals' })}
        />
      </Card>
    </>
  );
}
