import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import type {Day} from '../../../../domain/dates';
import {isDuring} from '../../../../domain/plans/festival';
import {clashesIn} from '../../../../domain/plans/myPlan';
import {
  useGetActHistoriesQuery,
  useGetSetsQuery,
} from '../../../../state/festivalApi';
import type {FestivalSummary} from '../../../../storage/festivals/readFestivals';
import {Button} from '../../../../ui/Button';
import {ChoiceChips} from '../../../../ui/ChoiceChips';
import {Controls} from '../../../../ui/Controls';
import {EmptyState} from '../../../../ui/EmptyState';
import {Loaded} from '../../../../ui/Loaded';
import {Notice} from '../../../../ui/Notice';
import {PinnedBar} from '../../../../ui/PinnedBar';
import {Screen} from '../../../../ui/Screen';
import {Segments} from '../../../../ui/Segments';
import {DayTimetable} from '../timetable/DayTimetable';
import {FestivalHeader} from './FestivalHeader';
import {LineUp} from './LineUp';
import {MyPlan} from './MyPlan';
import {PlannerContext} from './PlannerContext';
import {SeenPrompts} from './SeenPrompts';
import {SetSheet} from './SetSheet';
import {useDayChoices} from './useDayChoices';
import {useFestivalClock} from './useFestivalClock';
import {useSetActions} from './useSetActions';
import {useWhenUnlocked} from './useWhenUnlocked';

const VIEWS = ['Timetable', 'My plan', 'Line-up'] as const;

export function Planner({festival}: {festival: FestivalSummary}): ReactNode {
  const navigation = useNavigation();
  const whenUnlocked = useWhenUnlocked();
  const actions = useSetActions();
  const days = useDayChoices(festival);
  const {today} = useFestivalClock();
  const mine = useGetSetsQuery({festivalId: festival.id, isMine: true});
  const {data: histories = {}} = useGetActHistoriesQuery(festival.id);
  const clashes = useMemo(() => clashesIn(mine.data ?? []), [mine.data]);

  const [chosenView, setView] = useState<(typeof VIEWS)[number]>();
  const [chosenDay, setDay] = useState<Day>();
  const view = chosenView ?? (festival.firstTimedDay ? 'Timetable' : 'Line-up');
  const day =
    [chosenDay, today, festival.firstTimedDay].find(
      candidate => candidate && isDuring(festival, candidate),
    ) ?? festival.startDate;

  const handleImport = (): void =>
    whenUnlocked(() => navigation.navigate('TimetableImport', {festival, day}));
  const handleAddSet = (): void =>
    whenUnlocked(() =>
      navigation.navigate('SetForm', {
        festival,
        day: view === 'Timetable' ? day : undefined,
      }),
    );
  const waysToAdd = (
    <>
      <Button
        icon="content-paste"
        label="Paste or import"
        onPress={handleImport}
      />
      <Button
        kind="secondary"
        icon="plus"
        label="Add one set"
        onPress={handleAddSet}
      />
    </>
  );

  return (
    <PlannerContext value={{festival, clashes, histories, actions}}>
      <Screen>
        <FestivalHeader
          festival={festival}
          onImport={handleImport}
          onAddSet={handleAddSet}
        />
        {festival.setCount === 0 ? (
          <EmptyState
            picture="timetable"
            title="Who’s playing?"
            message="Paste a line-up or a timetable, or import a Clashfinder CSV. Times can come later.">
            {waysToAdd}
          </EmptyState>
        ) : (
          <>
            <Controls>
              <Segments names={VIEWS} value={view} onChange={setView} />
              {view === 'Timetable' && days.length > 1 && (
                <ChoiceChips
                  scrolls
                  label="Day"
                  choices={days}
                  value={day}
                  onChange={setDay}
                />
              )}
            </Controls>
            {view === 'Timetable' && (
              <DayTimetable key={day} day={day} waysToAdd={waysToAdd} />
            )}
            {view === 'My plan' && (
              <Loaded query={mine}>
                {sets => (
                  <MyPlan sets={sets} onBrowse={() => setView('Line-up')} />
                )}
              </Loaded>
            )}
            {view === 'Line-up' && <LineUp />}
          </>
        )}
        {actions.error ? (
          <PinnedBar hasEdge>
            <Notice message={actions.error} />
          </PinnedBar>
        ) : null}
        <SetSheet />
        <SeenPrompts />
      </Screen>
    </PlannerContext>
  );
}
