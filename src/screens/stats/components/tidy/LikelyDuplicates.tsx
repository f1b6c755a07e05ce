import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {pairIdOf, type IdPair} from '../../../../domain/lookalikes';
import type {NameKind} from '../../../../domain/scope';
import {joinKnown} from '../../../../domain/words';
import {
  useGetLikelyDuplicatesQuery,
  useKeepApartMutation,
} from '../../../../state/tidyApi';
import type {DuplicatePair} from '../../../../storage/tidy/likelyDuplicates';
import {space} from '../../../../theme/metrics';
import {Card} from '../../../../ui/Card';
import {Chip} from '../../../../ui/Chip';
import {ChipRow} from '../../../../ui/ChipRow';
import {LabelledDivider} from '../../../../ui/LabelledDivider';
import {ListRow} from '../../../../ui/ListRow';
import {Loaded} from '../../../../ui/Loaded';
import {Notice} from '../../../../ui/Notice';
import {useFormat} from '../../../../ui/useFormat';
import {useSheet} from '../../../../ui/useSheet';
import {MergeSheet} from './MergeSheet';

export function LikelyDuplicates({kind}: {kind: NameKind}): ReactNode {
  const format = useFormat();
  const query = useGetLikelyDuplicatesQuery(kind);
  const [keepApart, {error}] = useKeepApartMutation();
  const sheet = useSheet();
  const [merging, setMerging] = useState<DuplicatePair | null>(null);

  const renderPair = (pair: DuplicatePair): ReactNode => {
    const ids: IdPair = [pair[0].id, pair[1].id];
    const both = `${pair[0].name} and ${pair[1].name}`;
    const handleMerge = (): void => {
      setMerging(pair);
      sheet.open();
    };
    return (
      <Card key={pairIdOf(ids)} style={styles.card}>
        {pair.map(({id, name, detail, shows}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinKnown([detail, format.count(shows, 'show')])}
          />
        ))}
        <ChipRow>
          <Chip
            isSelected
            icon="call-merge"
            label="Merge"
            aria-label={`Merge ${both}`}
            onPress={handleMerge}
          />
          <Chip
            label="Not the same"
            aria-label={`Not the same: ${both}`}
            onPress={() => keepApart(ids)}
          />
        </ChipRow>
      </Card>
    );
  };

  return (
    <View style={styles.section}>
      <LabelledDivider label="Likely duplicates" />
      <Notice message={error?.message} />
      <Loaded query={query}>
        {pairs =>
          pairs.length > 0 ? (
            pairs.map(renderPair)
          ) : (
            <Card style={styles.card}>
              <ListRow
                icon="check"
                title="None found"
                subtitle="Tap any name to rename it or merge it."
              />
            </Card>
          )
        }
      </Loaded>
      {merging && <MergeSheet sheet={sheet} kind={kind} pair={merging} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm, paddingBottom: space.md},
  card: {paddingVertical: space.sm},
});
