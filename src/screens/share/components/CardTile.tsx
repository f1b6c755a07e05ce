import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CardPicture} from '../../../cards/CardPicture';
import {CARDS} from '../../../domain/sharing/catalogue';
import type {CardContent} from '../../../domain/sharing/content';
import {joinKnown} from '../../../domain/words';
import {radius, space} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/useTheme';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';
import {useCardLock} from '../useCardLock';
import {useOpenCard} from '../useOpenCard';
import {UnfilledCard} from './UnfilledCard';

export function CardTile({
  content,
  width,
}: {
  content: CardContent;
  width: number;
}): ReactNode {
  const styles = useStyles();
  const openCard = useOpenCard();
  const {isLocked} = useCardLock();
  const {id, subject, facts} = content;
  const {title, needs} = CARDS[id];
  return (
    <Touchable
      aria-label={joinKnown(
        [title, isLocked(id) && 'locked', !facts && needs],
        ', ',
      )}
      onPress={() => openCard({id, subject})}
      style={[styles.tile, {width}]}>
      <View aria-hidden style={styles.picture}>
        {facts ? (
          <CardPicture content={content} width={width} photoSize="small" />
        ) : (
          <UnfilledCard id={id} width={width} />
        )}
        <View style={styles.edge} />
      </View>
      {isLocked(id) && (
        <View style={styles.lock}>
          <Icon name="lock" size={16} tone="gold" />
        </View>
      )}
      <AppText variant="label">{title}</AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {gap: space.sm},
  picture: {
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  edge: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lock: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
