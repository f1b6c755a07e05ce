import {useState, type ReactNode} from 'react';
import {ALL_TIME} from '../../../domain/period';
import {
  CARDS,
  SUBJECTS_LISTED,
  type SubjectList,
} from '../../../domain/sharing/catalogue';
import type {CardContent} from '../../../domain/sharing/content';
import {joinKnown} from '../../../domain/words';
import {useGetCardSubjectsQuery} from '../../../state/cardsApi';
import {AppText} from '../../../ui/AppText';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {Controls} from '../../../ui/Controls';
import {SearchBox} from '../../../ui/form/SearchBox';
import {Icon} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Loaded} from '../../../ui/Loaded';
import {Sheet} from '../../../ui/Sheet';
import {useFormat} from '../../../ui/useFormat';
import {useSheet} from '../../../ui/useSheet';
import {PeriodPicker} from '../../stats/components/overview/PeriodPicker';

interface Props {
  content: CardContent;
  onChange(subject: string): void;
}

const PROMPTS: Record<SubjectList, string> = {
  show: 'Choose a show',
  setlist: 'Choose a show',
  pastShow: 'Choose a show',
  comingShow: 'Choose a show',
  milestone: 'Choose a milestone',
  artist: 'Choose an artist',
  discovery: 'Choose an artist',
  venue: 'Choose a venue',
  festival: 'Choose a festival',
};

export function SubjectPicker({
  content: {id, subject},
  onChange,
}: Props): ReactNode {
  const sheet = useSheet();
  const {about} = CARDS[id];
  if (about === null) {
    return null;
  }
  if (about === 'period') {
    return <PeriodPicker period={subject ?? ALL_TIME} onChange={onChange} />;
  }
  const handlePick = (picked: string): void => {
    onChange(picked);
    sheet.props.onDismiss();
  };
  return (
    <Controls>
      <ChipRow>
        <Chip
          label={PROMPTS[about]}
          trailingIcon="chevron-down"
          onPress={sheet.open}
        />
      </ChipRow>
      <Sheet {...sheet.props} title={PROMPTS[about]}>
        <Subjects list={about} selected={subject} onPick={handlePick} />
      </Sheet>
    </Controls>
  );
}

function Subjects({
  list,
  selected,
  onPick,
}: {
  list: SubjectList;
  selected?: string;
  onPick(id: string): void;
}): ReactNode {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const query = useGetCardSubjectsQuery({list, search});
  return (
    <>
      <SearchBox label="Search" value={search} onChange={setSearch} />
      <Loaded query={query}>
        {subjects => (
          <>
            {subjects.map(({id, name, detail, date}) => (
              <ListRow
                key={id}
                title={name}
                subtitle={joinKnown([detail, date && format.date(date)])}
                trailing={
                  id === selected && <Icon name="check" tone="accent" />
                }
                onPress={() => onPick(id)}
              />
            ))}
            {subjects.length === 0 && (
              <AppText tone="secondary">Nothing in your diary matches.</AppText>
            )}
            {subjects.length === SUBJECTS_LISTED && (
              <AppText tone="secondary">Search to find any others.</AppText>
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
