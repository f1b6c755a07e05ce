import {radius, space} from '../../theme/metrics';
import {typography} from '../../theme/typography';
import {themedStyles} from '../../theme/useTheme';

/** The filled box that text inputs and select buttons share. */
export const useBoxStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: {gap: space.sm, paddingHorizontal: space.card, paddingVertical: 14},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.warning},
  icon: {marginLeft: space.card, marginRight: -space.sm},
  value: {flex: 1},
  layers: {flex: 1, flexDirection: 'row'},
  input: {
    ...typography.strong,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.card,
    paddingVertical: 14,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: {
    alignSelf: 'center',
    width: '100%',
    // Gives its width back, so that the input lies over it and the taller of the two sizes the box.
    marginEnd: '-100%',
    paddingHorizontal: space.card,
    pointerEvents: 'none',
  },
  multilinePlaceholder: {alignSelf: 'flex-start', paddingVertical: space.md},
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    fontWeight: '400',
    textAlignVertical: 'top',
  },
}));
