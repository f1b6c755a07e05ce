/** The widgets' look, shared by both platforms and by their preview in Settings. */
export const widgetStyles = {
  frame: {padding: 14, borderRadius: 22},
  overline: {
    color: '#FFFFFF',
    fontSize: 11,
    fontWeight: '800',
  },
  headline: {color: '#FFFFFF', fontSize: 20, fontWeight: '900'},
  title: {color: '#FFFFFF', fontSize: 15, fontWeight: '700'},
  detail: {color: '#FFFFFF', fontSize: 12},
} as const;

/** A gradient's direction. Its bright end is in the corner that has no words. */
export const WIDGET_LIGHT = {start: {x: 1, y: 0}, end: {x: 0, y: 1}};
