import {attempt} from 'es-toolkit/util';
import {File, Paths} from 'expo-file-system';
import type {ReactElement} from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import {joinKnown} from '../../domain/words';
import {faceAt} from '../../reminders/widgetFaces';
import {
  WIDGET_NAMES,
  type WidgetFace,
  type WidgetName,
  type Widgets,
  type WidgetTimelines,
} from '../../services/reminders';
import {stageLightsFor} from '../../theme/colors';
import {widgetStyles} from '../../theme/widgets';

/** Android redraws the widgets every half hour with the app closed, from this file and not from the diary. */
function timelinesFile(): File {
  return new File(Paths.document, 'widgets.json');
}

/** Null until the app has written the file whole. */
function readTimelines(): WidgetTimelines | null {
  const [, timelines] = attempt((): WidgetTimelines =>
    JSON.parse(timelinesFile().textSync()),
  );
  return timelines;
}

function draw(name: WidgetName): ReactElement {
  return <Widget {...faceAt(Date.now(), name, readTimelines())} />;
}

export function createAndroidWidgets(): Widgets {
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) =>
    renderWidget(draw(widgetInfo.widgetName as WidgetName)),
  );
  return {
    async show(timelines) {
      timelinesFile().write(JSON.stringify(timelines));
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: () => draw(widgetName),
        });
      }
    },
  };
}

function Widget({
  overline,
  headline,
  title,
  detail,
  link,
}: WidgetFace): ReactElement {
  return (
    <FlexWidget
      accessibilityLabel={joinKnown([overline, headline, title, detail], ', ')}
      clickAction="OPEN_URI"
      clickActionData={{uri: link}}
      style={{...frame, backgroundGradient: gradientFor(title)}}>
      <TextWidget text={overline.toUpperCase()} style={widgetStyles.overline} />
      <FlexWidget>
        <TextWidget text={headline} style={widgetStyles.headline} />
        <TextWidget
          text={title}
          maxLines={2}
          truncate="END"
          style={widgetStyles.title}
        />
        <TextWidget
          text={detail}
          maxLines={1}
          truncate="END"
          style={widgetStyles.detail}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function gradientFor(title: string): FlexWidgetStyle['backgroundGradient'] {
  const [from, to] = stageLightsFor(title) as [HexColor, HexColor];
  return {from, to, orientation: 'TR_BL'};
}

const frame: FlexWidgetStyle = {
  ...widgetStyles.frame,
  width: 'match_parent',
  height: 'match_parent',
  justifyContent: 'space-between',
};
