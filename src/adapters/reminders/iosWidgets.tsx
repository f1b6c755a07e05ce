import {Voltra} from '@use-voltra/ios';
import {scheduleWidget} from '@use-voltra/ios-client';
import type {ReactNode} from 'react';
import {
  WIDGET_NAMES,
  type WidgetFace,
  type Widgets,
} from '../../services/reminders';
import {stageLightsFor} from '../../theme/colors';
import {WIDGET_LIGHT, widgetStyles} from '../../theme/widgets';
import {escapeMarkdown} from './escapeMarkdown';

export const iosWidgets: Widgets = {
  async show(timelines) {
    for (const name of WIDGET_NAMES) {
      await scheduleWidget(
        name,
        timelines[name].map(({from, face}) => ({
          date: new Date(from),
          deepLinkUrl: face.link,
          // Voltra draws this at the medium size too.
          variants: {systemSmall: <Widget {...face} />},
        })),
      );
    }
  },
};

function Widget({overline, headline, title, detail}: WidgetFace): ReactNode {
  return (
    <Voltra.LinearGradient
      colors={stageLightsFor(title)}
      {...WIDGET_LIGHT}
      style={styles.background}>
      <Voltra.VStack alignment="leading" spacing={2} style={styles.words}>
        <Voltra.HStack>
          <Voltra.Text style={widgetStyles.overline}>
            {overline.toUpperCase()}
          </Voltra.Text>
          <Voltra.Spacer />
        </Voltra.HStack>
        <Voltra.Spacer />
        <Voltra.Text numberOfLines={2} style={widgetStyles.headline}>
          {headline}
        </Voltra.Text>
        <Voltra.Text numberOfLines={2} style={widgetStyles.title}>
          {escapeMarkdown(title)}
        </Voltra.Text>
        <Voltra.Text numberOfLines={1} style={widgetStyles.detail}>
          {escapeMarkdown(detail)}
        </Voltra.Text>
      </Voltra.VStack>
    </Voltra.LinearGradient>
  );
}

const styles = {
  background: {flex: 1},
  // iOS rounds a widget's corners itself.
  words: {padding: widgetStyles.frame.padding},
};
