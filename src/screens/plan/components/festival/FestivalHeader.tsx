import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useDeleteFestivalMutation} from '../../../../state/festivalApi';
import type {FestivalSummary} from '../../../../storage/festivals/readFestivals';
import {AppText} from '../../../../ui/AppText';
import {BarHeader} from '../../../../ui/BarHeader';
import {Button} from '../../../../ui/Button';
import {MenuSheet} from '../../../../ui/MenuSheet';
import {Notice} from '../../../../ui/Notice';
import {RoundButton} from '../../../../ui/RoundButton';
import {Sheet} from '../../../../ui/Sheet';
import {SwitchRow} from '../../../../ui/SwitchRow';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet, type SheetControl} from '../../../../ui/useSheet';
import {useOpenCard} from '../../../share/useOpenCard';
import {useWhenUnlocked} from './useWhenUnlocked';

interface Props {
  festival: FestivalSummary;
  onImport(): void;
  onAddSet(): void;
}

export function FestivalHeader({
  festival,
  onImport,
  onAddSet,
}: Props): ReactNode {
  const navigation = useNavigation();
  const whenUnlocked = useWhenUnlocked();
  const openCard = useOpenCard();
  const menu = useSheet();
  const deletion = useSheet();
  return (
    <>
      <BarHeader title={festival.name}>
        <RoundButton
          icon="dots-horizontal"
          label="Festival options"
          onPress={menu.open}
        />
      </BarHeader>
      <MenuSheet
        sheet={menu}
        title={festival.name}
        items={[
          festival.seenCount > 0 && {
            title: 'Share a recap',
            icon: 'export-variant',
            onPress: () => openCard({id: 'festival', subject: festival.id}),
          },
          {
            title: 'Paste or import a timetable',
            icon: 'content-paste',
            onPress: onImport,
          },
          {title: 'Add a set', icon: 'plus', onPress: onAddSet},
          {
            title: 'Edit dates, venue and price',
            icon: 'pencil',
            onPress: () =>
              whenUnlocked(() =>
                navigation.navigate('FestivalForm', {festival}),
              ),
          },
          {
            title: 'Delete festival',
            icon: 'delete-outline',
            tone: 'warning',
            onPress: deletion.open,
          },
        ]}
      />
      <DeletionSheet festival={festival} sheet={deletion} />
    </>
  );
}

function DeletionSheet({
  festival,
  sheet,
}: {
  festival: FestivalSummary;
  sheet: SheetControl;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const [deleteFestival, deleting] = useDeleteFestivalMutation();
  const [keepsShows, setKeepsShows] = useState(true);

  const handleDelete = async (): Promise<void> => {
    const {error} = await deleteFestival({
      id: festival.id,
      loggedSets: keepsShows ? 'keep' : 'delete',
    });
    if (error) {
      sheet.open();
    } else {
      navigation.goBack();
    }
  };
  const handleCancel = (): void => sheet.closeThen(() => setKeepsShows(true));

  return (
    <Sheet
      {...sheet.props}
      title={`Delete ${festival.name}?`}
      onDismiss={handleCancel}>
      <AppText tone="secondary">
        Its line-up, your plan and its ticket price will go.
      </AppText>
      {festival.seenCount > 0 && (
        <SwitchRow
          title={`Keep ${format.count(festival.seenCount, 'logged set')}`}
          subtitle={
            keepsShows
              ? 'What you saw stays in your diary.'
              : 'What you saw is deleted too, with its photos and setlists.'
          }
          value={keepsShows}
          onChange={setKeepsShows}
        />
      )}
      <Notice message={deleting.error?.message} />
      <Button
        kind="danger"
        label="Delete"
        onPress={() => sheet.closeThen(handleDelete)}
      />
      <Button
        kind="secondary"
        label="Keep the festival"
        onPress={handleCancel}
      />
    </Sheet>
  );
}
