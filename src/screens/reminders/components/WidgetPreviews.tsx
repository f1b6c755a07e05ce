import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {faceAt} from '../../../reminders/widgetFaces';
import {WIDGET_NAMES, type WidgetFace} from '../../../services/reminders';
import {useGetWidgetsQuery} from '../../../state/remindersApi';
import {stageLightsFor} from '../../../theme/colors';
import {space} from '../../../theme/metrics';
import {TIGHT_SCALE} from '../../../theme/typography';
import {WIDGET_LIGHT, widgetStyles} from '../../../theme/widgets';
import {Loaded} from '../../../ui/Loaded';
import {useMinute} from '../useMinute';

export function WidgetPreviews(): ReactNode {
  const now = useMinute();
  const widgets = useGetWidgetsQuery();
  return (
    <Loaded query={widgets}>
      {timelines => (
        <View style={styles.row}>
          {WIDGET_NAMES.map(name => (
            <Preview key={name} {...faceAt(now, name, timelines)} />
          ))}
        </View>
      )}
    </Loaded>
  );
}

function Preview({overline, headline, title, detail}: WidgetFace): ReactNode {
  return (
    <LinearGradient
      accessible
      colors={stageLightsFor(title)}
      {...WIDGET_LIGHT}
      style={[widgetStyles.frame, styles.widget]}>
      <Text maxFontSizeMultiplier={TIGHT_SCALE} style={widgetStyles.overline}>
        {overline.toUpperCase()}
      </Text>
      <View style={styles.words}>
        <Text maxFontSizeMultiplier={TIGHT_SCALE} style={widgetStyles.headline}>
          {headline}
        </Text>
        <Text
          maxFontSizeMultiplier={TIGHT_SCALE}
          numberOfLines={2}
          style={widgetStyles.title}>
          {title}
        </Text>
        <Text
          maxFontSizeMultiplier={TIGHT_SCALE}
          numberOfLines={1}
          style={widgetStyles.detail}>
          {detail}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  widget: {flex: 1, justifyContent: 'space-between', minHeight: 158},
  words: {gap: 2},
});
