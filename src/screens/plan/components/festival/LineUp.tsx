import {useState, type ReactNode} from 'react';
import {matchKeyInId} from '../../../../domain/ids';
import {matchKey} from '../../../../domain/names';
import type {FestivalSet} from '../../../../domain/plans/festival';
import {useGetSetsQuery} from '../../../../state/festivalApi';
import {EmptyState} from '../../../../ui/EmptyState';
import {TextBox} from '../../../../ui/form/TextBox';
import {Loaded} from '../../../../ui/Loaded';
import {CardList} from '../../../../ui/CardList';
import {Controls} from '../Controls';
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
        <TextBox
          label="Search the line-up"
          placeholder="Search the line-up"
          autoCapitalize="none"
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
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
