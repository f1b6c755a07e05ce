import {useMemo, useState, type ReactNode} from 'react';
import {ratingsAfter, type Shortlist} from '../../domain/plans/battle';
import type {ScreenProps} from '../../navigation/routes';
import {useGetContendersQuery, useGetMatchesQuery} from '../../state/battleApi';
import {BarHeader} from '../../ui/BarHeader';
import {Controls} from '../../ui/Controls';
import {Loaded} from '../../ui/Loaded';
import {Screen} from '../../ui/Screen';
import {Segments} from '../../ui/Segments';
import {ShareCardButton} from '../share/ShareCardButton';
import {Duel} from './components/battle/Duel';
import {POOLS} from './components/battle/pools';
import {Ranking} from './components/battle/Ranking';
import {ShortlistChips} from './components/battle/ShortlistChips';
import {TooFewEntries} from './components/battle/TooFewEntries';

const VIEWS = ['Battle', 'Ranking'] as const;

export function BattleScreen({route}: ScreenProps<'Battle'>): ReactNode {
  const {pool} = route.params;
  const [view, setView] = useState<(typeof VIEWS)[number]>('Battle');
  const [shortlist, setShortlist] = useState<Shortlist>('topRated');
  const entries = useGetContendersQuery({pool, shortlist});
  const results = useGetMatchesQuery(pool);
  const ratings = useMemo(
    () => ratingsAfter(results.data ?? []),
    [results.data],
  );
  const canBattle = (entries.data?.length ?? 0) >= 2;
  const hasBattled = (results.data?.length ?? 0) > 0;

  return (
    <Screen>
      <BarHeader title={POOLS[pool].title}>
        {pool === 'bestShows' && hasBattled && (
          <ShareCardButton card={{id: 'bestShows'}} />
        )}
      </BarHeader>
      {canBattle && (
        <Controls>
          <Segments names={VIEWS} value={view} onChange={setView} />
          {pool === 'bestShows' && (
            <ShortlistChips value={shortlist} onChange={setShortlist} />
          )}
        </Controls>
      )}
      <Loaded query={entries}>
        {contenders =>
          canBattle ? (
            <Loaded query={results}>
              {matches =>
                view === 'Battle' ? (
                  <Duel
                    pool={pool}
                    contenders={contenders}
                    ratings={ratings}
                    lastMatch={matches.at(-1)}
                    isRefreshing={results.isFetching}
                  />
                ) : (
                  <Ranking
                    key={shortlist}
                    pool={pool}
                    contenders={contenders}
                    ratings={ratings}
                  />
                )
              }
            </Loaded>
          ) : (
            <TooFewEntries pool={pool} count={contenders.length} />
          )
        }
      </Loaded>
    </Screen>
  );
}
