import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import type {ConcertType} from '../../domain/concert';
import {useGetDiaryInfiniteQuery} from '../../state/diaryApi';
import {WHOLE_DIARY} from '../../storage/concerts/readDiaryPage';
import {Button} from '../../ui/Button';
import {ChoiceChips, type Choice} from '../../ui/ChoiceChips';
import {Controls} from '../../ui/Controls';
import {EmptyState} from '../../ui/EmptyState';
import {SearchBox} from '../../ui/form/SearchBox';
import {Loaded} from '../../ui/Loaded';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {TabHeader} from '../../ui/TabHeader';
import {TonightBanner} from '../reminders/TonightBanner';
import {DiaryList} from './components/DiaryList';
import {FirstShowPrompt} from './components/FirstShowPrompt';
import {OnThisDay} from './components/OnThisDay';
import {TYPE_ICONS} from './components/typeIcons';
import {useAddConcert} from './useAddConcert';

const TYPE_FILTERS: Choice<ConcertType | null>[] = [
  {value: null, label: 'All'},
  {value: 'concert', label: 'Concerts', icon: TYPE_ICONS.concert},
  {value: 'festivalSet', label: 'Festivals', icon: TYPE_ICONS.festivalSet},
  {value: 'screening', label: 'Screenings', icon: TYPE_ICONS.screening},
];

export function DiaryScreen(): ReactNode {
  const navigation = useNavigation();
  const addConcert = useAddConcert();
  const [type, setType] = useState<ConcertType | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [search, setSearch] = useState('');
  const wholeDiary = useGetDiaryInfiniteQuery(WHOLE_DIARY);
  const shown = useGetDiaryInfiniteQuery({type, search: search.trim()});

  const firstPage = wholeDiary.data?.pages[0];
  const hasShows =
    firstPage !== undefined &&
    firstPage.upcoming.length + firstPage.past.length > 0;

  const handleImport = (): void => navigation.navigate('Import');
  const handleToggleSearch = (): void => {
    setIsSearching(!isSearching);
    setSearch('');
  };
  const handleShowAll = (): void => {
    setType(null);
    setSearch('');
  };

  return (
    <Screen>
      <TabHeader title="Diary">
        {hasShows && (
          <RoundButton
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={handleToggleSearch}
          />
        )}
        {hasShows && (
          <RoundButton
            icon="tray-arrow-down"
            label="Import"
            onPress={handleImport}
          />
        )}
        {hasShows && (
          <RoundButton
            isPrimary
            icon="plus"
            label="Add a show"
            onPress={addConcert}
          />
        )}
      </TabHeader>
      {hasShows && (
        <Controls>
          {isSearching && (
            <SearchBox
              autoFocus
              label="Search your diary"
              placeholder="Artist, venue, song, friend or note"
              value={search}
              onChange={setSearch}
            />
          )}
          <ChoiceChips
            scrolls
            label="Kind of show"
            choices={TYPE_FILTERS}
            value={type}
            onChange={setType}
          />
        </Controls>
      )}
      <Loaded query={shown}>
        {({pages}) =>
          hasShows ? (
            <DiaryList
              pages={pages}
              filterKey={`${type} ${search}`}
              header={
                type === null && !isSearching ? (
                  <>
                    <TonightBanner />
                    <OnThisDay />
                  </>
                ) : null
              }
              onEndReached={() =>
                shown.hasNextPage && !shown.isFetching && shown.fetchNextPage()
              }
              whenEmpty={
                <EmptyState
                  picture="magnify"
                  title="No shows found"
                  message="Try fewer words, or another filter.">
                  <Button
                    kind="secondary"
                    label="Show the whole diary"
                    onPress={handleShowAll}
                  />
                </EmptyState>
              }
            />
          ) : (
            <FirstShowPrompt onAdd={addConcert} onImport={handleImport} />
          )
        }
      </Loaded>
    </Screen>
  );
}
