import {useState, type ReactNode} from 'react';
import type {SongWish} from '../../domain/plans/bucket';
import type {ScreenProps} from '../../navigation/routes';
import {
  useGetSongWishesQuery,
  useRemoveSongWishMutation,
} from '../../state/bucketApi';
import {BarHeader} from '../../ui/BarHeader';
import {Button} from '../../ui/Button';
import {CardList} from '../../ui/CardList';
import {ConfirmSheet} from '../../ui/ConfirmSheet';
import {EmptyState} from '../../ui/EmptyState';
import {IconButton} from '../../ui/IconButton';
import {ItemCard} from '../../ui/ItemCard';
import {Loaded} from '../../ui/Loaded';
import {RoundButton} from '../../ui/RoundButton';
import {Screen} from '../../ui/Screen';
import {Thumbnail} from '../../ui/Thumbnail';
import {useFormat} from '../../ui/useFormat';
import {useSheet} from '../../ui/useSheet';
import {SongWishSheet} from './components/bucket/SongWishSheet';

export function SongWishesScreen({
  navigation,
}: ScreenProps<'SongWishes'>): ReactNode {
  const format = useFormat();
  const wishes = useGetSongWishesQuery();
  const [removeWish, removing] = useRemoveSongWishMutation();
  const [unwanted, setUnwanted] = useState<SongWish | null>(null);
  const adder = useSheet();
  const confirmation = useSheet();

  const handleAskToRemove = (wish: SongWish): void => {
    setUnwanted(wish);
    confirmation.open();
  };
  const handleRemove = async (): Promise<void> => {
    if (unwanted && !(await removeWish(unwanted.id)).error) {
      confirmation.props.onDismiss();
    }
  };

  const renderWish = (wish: SongWish): ReactNode => {
    const {title, artist, doneOn, doneConcertId: concertId} = wish;
    return (
      <ItemCard
        title={title}
        lines={[artist]}
        tags={[
          doneOn !== null && {
            label: `Heard ${format.date(doneOn)}`,
            icon: 'check-circle',
            tone: 'success',
          },
        ]}
        picture={<Thumbnail name={artist} size={52} />}
        onPress={
          concertId
            ? () => navigation.navigate('Concert', {concertId})
            : undefined
        }>
        <IconButton
          icon="close"
          label={`Remove ${title}`}
          onPress={() => handleAskToRemove(wish)}
        />
      </ItemCard>
    );
  };

  return (
    <Screen>
      <BarHeader title="Songs to hear">
        {wishes.data?.[0] && (
          <RoundButton
            isPrimary
            icon="plus"
            label="Add a song"
            onPress={adder.open}
          />
        )}
      </BarHeader>
      <Loaded query={wishes}>
        {items => (
          <CardList
            items={items}
            keyOf={wish => wish.id}
            groupOf={wish =>
              wish.doneConcertId ? 'Heard live' : 'Still to hear'
            }
            renderItem={renderWish}
            whenEmpty={
              <EmptyState
                picture="music-note"
                title="Which song are you waiting for?"
                message="It ticks itself off when it turns up in one of your setlists.">
                <Button icon="plus" label="Add a song" onPress={adder.open} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
      <SongWishSheet sheet={adder} />
      <ConfirmSheet
        {...confirmation.props}
        title={`Remove ${unwanted?.title}?`}
        message="It leaves this list and its battles. Your setlists stay as they are."
        confirmLabel="Remove it"
        cancelLabel="Keep it"
        error={removing.error?.message}
        onConfirm={handleRemove}
      />
    </Screen>
  );
}
