import {useState, type ReactNode} from 'react';
import {useGetDiscoveriesInfiniteQuery} from '../../state/statsApi';
import {BarHeader} from '../../ui/BarHeader';
import {ChoiceChips, type Choice} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {EmptyState} from '../../ui/EmptyState';
import {PagedList} from '../../ui/PagedList';
import {Screen} from '../../ui/Screen';
import {TimelineEntry} from './components/discovery/TimelineEntry';
import {useFreeCut} from './useFreeCut';

const FILTERS: Choice<boolean>[] = [
  {value: false, label: 'Every find'},
  {value: true, label: 'Graduated', icon: 'school'},
];

export function DiscoveryScreen(): ReactNode {
  const [graduatedOnly, setGraduatedOnly] = useState(false);
  const discoveries = useGetDiscoveriesInfiniteQuery({graduatedOnly});
  const cut = useFreeCut('artist');
  return (
    <Screen>
      <BarHeader title="Discoveries" />
      <Controls>
        <ChoiceChips
          label="Show"
          choices={FILTERS}
          value={graduatedOnly}
          onChange={setGraduatedOnly}
        />
      </Controls>
      <PagedList
        key={String(graduatedOnly)}
        query={discoveries}
        cut={cut}
        keyOf={discovery => discovery.artistId}
        renderRow={(discovery, index, rows) => (
          <TimelineEntry discovery={discovery} previous={rows[index - 1]} />
        )}
        whenEmpty={
          graduatedOnly ? (
            <EmptyState
              picture="school"
              title="No graduates yet"
              message="A support act graduates when you see them headline an arena or a stadium, or when you say that they made it big."
            />
          ) : (
            <EmptyState
              picture="binoculars"
              title="No discoveries yet"
              message="Add the support acts to your shows. Those that you first saw opening for someone else are listed here."
            />
          )
        }
      />
    </Screen>
  );
}
