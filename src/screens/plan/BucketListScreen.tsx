import {useState, type ReactNode} from 'react';
import {BUCKET_KIND_LABELS, BUCKET_KINDS} from '../../domain/plans/bucket';
import type {BucketKind} from '../../domain/records';
import type {ScreenProps} from '../../navigation/routes';
import {useGetBucketListQuery} from '../../state/bucketApi';
import {BarHeader} from '../../ui/BarHeader';
import {Button} from '../../ui/Button';
import {CardList} from '../../ui/CardList';
import {ChoiceChips, type Choice} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {EmptyState} from '../../ui/EmptyState';
import {Loaded} from '../../ui/Loaded';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {BucketCard} from './components/bucket/BucketCard';
import {BucketProgress} from './components/bucket/BucketProgress';
import {KIND_ICONS} from './components/bucket/kinds';

const KIND_FILTERS: Choice<BucketKind | null>[] = [
  {value: null, label: 'All'},
  ...BUCKET_KINDS.map(value => ({
    value,
    label: `${BUCKET_KIND_LABELS[value]}s`,
    icon: KIND_ICONS[value],
  })),
];

export function BucketListScreen({
  navigation,
}: ScreenProps<'BucketList'>): ReactNode {
  const [kind, setKind] = useState<BucketKind | null>(null);
  const list = useGetBucketListQuery();
  const items = list.data ?? [];
  const shown = items.filter(item => !kind || item.kind === kind);

  const handleAdd = (): void =>
    navigation.navigate('BucketItem', {kind: kind ?? undefined});

  return (
    <Screen>
      <BarHeader title="Bucket list">
        {shown.length > 0 && (
          <RoundButton
            isPrimary
            icon="plus"
            label="Add a goal"
            onPress={handleAdd}
          />
        )}
      </BarHeader>
      {items.length > 0 && (
        <Controls>
          <ChoiceChips
            scrolls
            label="Kind of goal"
            choices={KIND_FILTERS}
            value={kind}
            onChange={setKind}
          />
        </Controls>
      )}
      <Loaded query={list}>
        {() => (
          <CardList
            key={kind}
            items={shown}
            keyOf={item => item.id}
            groupOf={item => (item.done ? 'Ticked off' : 'Still to see')}
            renderItem={item => <BucketCard item={item} />}
            header={<BucketProgress items={shown} />}
            whenEmpty={
              <EmptyState
                picture={kind ? KIND_ICONS[kind] : 'flag-checkered'}
                title={kind ? `No ${kind}s yet` : 'Who’s still to see?'}
                message="List artists, venues and festivals. Each ticks itself off when you log the show.">
                <Button icon="plus" label="Add a goal" onPress={handleAdd} />
                <Button
                  kind="secondary"
                  icon="compass-outline"
                  label="Browse inspiration"
                  onPress={() => navigation.navigate('Inspiration')}
                />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
