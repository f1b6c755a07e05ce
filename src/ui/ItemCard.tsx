import {compact} from 'es-toolkit/array';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {keepFactsWhole} from './keepFactsWhole';
import {useIsCramped} from './roomForText';
import {Tag} from './Tag';
import {Touchable} from './Touchable';

export type TagProps = ComponentProps<typeof Tag>;

interface Props {
  title: string;
  /** Blank lines and false tags are left out. */
  lines?: (string | false | null)[];
  tags?: (TagProps | false | null)[];
  description?: string;
  picture?: ReactNode;
  trailing?: ReactNode;
  isExpanded?: boolean;
  onPress?(): void;
  /** Buttons of its own. They sit beside the part that is pressed, where a screen reader can reach them. */
  children?: ReactNode;
}

export function ItemCard({
  title,
  description,
  picture,
  trailing,
  isExpanded,
  onPress,
  children,
  ...details
}: Props): ReactNode {
  const isCramped = useIsCramped();
  const lines = compact(details.lines ?? []);
  const tags = compact(details.tags ?? []);
  const spoken = compact([
    title,
    ...lines,
    description,
    ...tags.map(tag => tag.label),
  ]).join(', ');
  const content = (
    <>
      {picture}
      <View style={styles.words}>
        <AppText variant="heading" usualLines={3}>
          {title}
        </AppText>
        {lines.map(line => (
          <AppText key={line} variant="caption" tone="secondary">
            {keepFactsWhole(line)}
          </AppText>
        ))}
        {description ? (
          <AppText variant="secondary">{description}</AppText>
        ) : null}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable
          aria-label={spoken}
          aria-expanded={isExpanded}
          onPress={() => onPress()}
          style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={spoken} style={styles.main}>
          {content}
        </View>
      )}
      {children ? (
        <View style={[styles.buttons, isCramped && styles.stacked]}>
          {children}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.card,
    paddingVertical: 14,
  },
  words: {flex: 1, gap: 3},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 3},
  buttons: {flexDirection: 'row', marginLeft: -space.md, marginRight: space.sm},
  stacked: {flexDirection: 'column'},
});
