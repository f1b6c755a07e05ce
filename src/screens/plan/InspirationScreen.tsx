import {useMemo, useState, type ReactNode} from 'react';
import {countryName} from '../../domain/countries';
import {
  listIdeas,
  type Idea,
  type Region,
} from '../../domain/inspiration/ideas';
import {isSameTarget, targetOfItem} from '../../domain/plans/targets';
import {TIER_LABELS} from '../../domain/venue';
import type {ScreenProps} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {
  useGetBucketListQuery,
  useSaveBucketItemMutation,
} from '../../state/bucketApi';
import {BarHeader} from '../../ui/BarHeader';
import {CardList} from '../../ui/CardList';
import {ChoiceChips, type Choice} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {ItemCard} from '../../ui/ItemCard';
import {Loaded} from '../../ui/Loaded';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {Segments} from '../../ui/Segments';
import {Thumbnail} from '../../ui/Thumbnail';
import {useIsNarrow} from '../../ui/roomForText';
import {ToggleIcon} from './components/ToggleIcon';

const VIEWS = ['Venues', 'Festivals'] as const;
const REGIONS: Choice<Region | null>[] = [
  {value: null, label: 'Everywhere'},
  {value: 'EU', label: 'Europe'},
  {value: 'NA', label: 'North America'},
  {value: 'SA', label: 'South America'},
  {value: 'AS', label: 'Asia'},
  {value: 'OC', label: 'Oceania'},
  {value: 'AF', label: 'Africa'},
];

export function InspirationScreen({
  navigation,
}: ScreenProps<'Inspiration'>): ReactNode {
  const {randomId} = useServices();
  const isNarrow = useIsNarrow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('Venues');
  const [region, setRegion] = useState<Region | null>(null);
  const [saveItem, saving] = useSaveBucketItemMutation();
  const list = useGetBucketListQuery();
  const listed = useMemo(
    () =>
      (list.data ?? []).map(item => ({
        item,
        target: targetOfItem(item.kind, item.label, item.refId),
      })),
    [list.data],
  );

  const renderIdea = ({
    kind,
    name,
    city,
    country,
    line,
    venue,
    target,
  }: Idea): ReactNode => {
    const item = listed.find(other => isSameTarget(other.target, target))?.item;
    return (
      <ItemCard
        title={name}
        lines={[`${city}, ${countryName(country)}`]}
        description={line}
        tags={[
          venue && {label: TIER_LABELS[venue.tier]},
          item !== undefined && {
            label: item.done ? 'Been there' : 'On your list',
            tone: 'success',
          },
        ]}
        picture={!isNarrow && <Thumbnail name={name} size={52} />}>
        <ToggleIcon
          label={`${name} on my bucket list`}
          isOn={item !== undefined}
          icons={['plus-circle-outline', 'check-circle']}
          tone="success"
          onPress={() =>
            item
              ? navigation.navigate('BucketItem', {item})
              : saveItem({
                  id: randomId(),
                  draft: {kind, label: name, venue, targetYear: null},
                })
          }
        />
      </ItemCard>
    );
  };

  return (
    <Screen>
      <BarHeader title="Inspiration" />
      <Controls>
        <Segments names={VIEWS} value={view} onChange={setView} />
        <ChoiceChips
          scrolls
          label="Region"
          choices={REGIONS}
          value={region}
          onChange={setRegion}
        />
        <Notice message={saving.error?.message} />
      </Controls>
      <Loaded query={list}>
        {() => (
          <CardList
            key={`${view} ${region}`}
            items={listIdeas(view === 'Venues' ? 'venue' : 'festival', region)}
            keyOf={idea => idea.name}
            renderItem={renderIdea}
          />
        )}
      </Loaded>
    </Screen>
  );
}
