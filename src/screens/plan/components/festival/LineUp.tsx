import {useState, type ReactNode} from 'react';
import {matchKeyInId} from '../../../../domain/ids';
import {matchKey} from '../../../../domain/names';
import type {FestivalSet} from '../../../../domain/plans/festival';
import {useGetSetsQuery} from '../../../../state/festivalApi';
import {CardList} from '../../../../ui/CardList';
import {Controls} from '../../../../ui/Controls';
import {EmptyState} from '../../../../ui/EmptyState';
import {SearchBox} from '../../../../ui/form/SearchBox';
import {Loaded} from '../../../../ui/Loaded';
import {usePlanner} from './PlannerContext';
import {SetCard} from './SetCard';

/** Every set from A to Z, starting with the acts that the diary knows. */
export function LineUp(): ReactNode {
  const {festival, histories} = usePlanner();
  const query = useGetSetsQuery({festivalId: festival.id});
  const [search, setSearch] = useState('');

  const typed = matchKey(search);
  const isKnown = (set: FestivalSet): boolean => set.artistId in histories;
  const found = (query.data ?? []).filter(set =>
    matchKeyInId(set.artistId).includes(typed),
  );
  return (
    <>
      <Controls>
        <SearchBox
          label="Search the line-up"
          value={search}
          onChange={setSearch}
        />
      </Controls>
      <Loaded query={query}>
        {() => (
          <CardList
            key={typed}
            items={[
              ...found.filter(isKnown),
              ...found.filter(set => !isKnown(set)),
            ]}
            keyOf={set => set.id}
            groupOf={set =>
              isKnown(set) ? 'Acts you know' : 'New to your diary'
            }
            renderItem={set => <SetCard set={set} />}
            whenEmpty={
              <EmptyState
                picture="magnify"
                title="No act found"
                message="Try another spelling, or fewer letters."
              />
            }
          />
        )}
      </Loaded>
    </>
  );
}
