import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Named, NameKind} from '../../../../domain/scope';
import {useSearchNamesQuery} from '../../../../state/tidyApi';
import {SEARCH_LIMIT} from '../../../../storage/tidy/readNames';
import {space} from '../../../../theme/metrics';
import {AppText} from '../../../../ui/AppText';
import {Controls} from '../../../../ui/Controls';
import {SearchBox} from '../../../../ui/form/SearchBox';
import {LabelledDivider} from '../../../../ui/LabelledDivider';
import {Loaded} from '../../../../ui/Loaded';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';
import {SUBJECTS} from '../../subjects';
import {useFreeCut} from '../../useFreeCut';
import {NameRow} from '../NameRow';
import {LikelyDuplicates} from './LikelyDuplicates';
import {RenameSheet} from './RenameSheet';

export function TidyList({kind}: {kind: NameKind}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const {bottom} = useSafeAreaInsets();
  const sheet = useSheet();
  const [search, setSearch] = useState('');
  const [renamed, setRenamed] = useState<Named | null>(null);
  const query = useSearchNamesQuery({kind, search});
  // Editing is never locked, so the free tier's short list can still be searched.
  const limit = useFreeCut(kind)?.after ?? SEARCH_LIMIT;

  const handlePick = (subject: Named): void => {
    if (kind === 'venue') {
      navigation.navigate('EditVenue', {id: subject.id});
    } else {
      setRenamed(subject);
      sheet.open();
    }
  };

  return (
    <>
      <Controls>
        <SearchBox
          label={`Search ${SUBJECTS[kind].many}`}
          value={search}
          onChange={setSearch}
        />
      </Controls>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: space.gutter,
          paddingBottom: bottom + space.group,
        }}>
        {search === '' && <LikelyDuplicates kind={kind} />}
        <LabelledDivider label="Rename" />
        <Loaded query={query}>
          {names => (
            <>
              {names.slice(0, limit).map(row => (
                <NameRow
                  key={row.id}
                  name={row.name}
                  detail={row.detail}
                  figure={format.count(row.shows, 'show')}
                  onPress={() => handlePick(row)}
                />
              ))}
              <AppText variant="secondary" tone="secondary">
                {names.length === 0 && `No ${SUBJECTS[kind].many} found.`}
                {names.length >= limit && 'Search to find any other.'}
              </AppText>
            </>
          )}
        </Loaded>
      </ScrollView>
      {renamed && <RenameSheet sheet={sheet} kind={kind} subject={renamed} />}
    </>
  );
}
