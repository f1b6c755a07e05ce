import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TYPE_LABELS} from '../../../domain/concert';
import type {Formatter} from '../../../domain/format';
import {joinKnown, listInWords} from '../../../domain/words';
import type {FoundShow} from '../../../importing/found';
import {space} from '../../../theme/metrics';
import {AppText} from '../../../ui/AppText';
import {Icon, type IconName} from '../../../ui/Icon';
import {keepFactsWhole} from '../../../ui/keepFactsWhole';
import {Thumbnail} from '../../../ui/Thumbnail';
import {ticketPrice} from '../../../ui/ticketPrice';
import {useFormat} from '../../../ui/useFormat';

export function FoundShowSummary({
  show,
  isPassedOver,
}: {
  show: FoundShow;
  isPassedOver: boolean;
}): ReactNode {
  const format = useFormat();
  const extras = extrasOf(show, format);
  return (
    <View accessible style={styles.summary}>
      <Thumbnail name={show.artist ?? '?'} size={56} isFaded={isPassedOver} />
      <View style={styles.words}>
        <AppText
          variant="heading"
          tone={isPassedOver ? 'secondary' : 'text'}
          usualLines={2}>
          {show.artist ?? 'No artist'}
        </AppText>
        <Fact
          icon="calendar-blank"
          text={show.date ? format.date(show.date) : 'No date'}
        />
        {show.venue && (
          <Fact
            icon="map-marker"
            text={joinKnown([show.venue.name, show.venue.city])}
          />
        )}
        {extras !== '' && <Fact icon="ticket-outline" text={extras} />}
      </View>
    </View>
  );
}

function extrasOf(
  {
    type,
    festival,
    cancelled,
    acts = [],
    priceMinor,
    currency,
    rating,
    companions = [],
    setlist = [],
  }: FoundShow,
  format: Formatter,
): string {
  return joinKnown([
    cancelled && 'Cancelled',
    festival ? `Set at ${festival}` : type && TYPE_LABELS[type],
    acts.length > 0 && `+ ${acts.map(act => act.name).join(', ')}`,
    typeof priceMinor === 'number' &&
      currency &&
      ticketPrice({minor: priceMinor, currency}, format),
    typeof rating === 'number' && format.count(rating, 'star'),
    companions.length > 0 && `with ${listInWords(companions)}`,
    setlist.length > 0 && format.count(setlist.length, 'song'),
  ]);
}

function Fact({icon, text}: {icon: IconName; text: string}): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={13} tone="secondary" />
      <AppText
        variant="caption"
        tone="secondary"
        usualLines={2}
        style={styles.factText}>
        {keepFactsWhole(text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: 14,
    paddingTop: 6,
    paddingBottom: space.xs,
  },
  words: {flex: 1, gap: 3},
  fact: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
  factText: {flex: 1},
});
