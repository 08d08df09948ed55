import { useContext } from 'react';
import type { Glyph } from '../../../assets/icons';
import { useRoom } from '../../../hooks/useRoom';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { SurfaceContext } from '../Card/surface';
import { Gradient } from '../Gradient/Gradient';
import { Icon } from '../Icon/Icon';
import { Tappable, type TappableProps } from '../Tappable/Tappable';
import styles, { LOOKS } from './Button.style';

const TEXT_PRESETS = {
  main: 'heading',
  plain: 'label',
  tile: 'smallLabel',
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  /** A screen has one `main` button. A `tile` puts its icon above its word. */
  kind?: keyof typeof TEXT_PRESETS;
  icon?: Glyph;
  iconAfter?: Glyph;
}

export function Button({
  kind = 'plain',
  icon,
  iconAfter,
  style,
  ...props
}: Props) {
  const surface = useContext(SurfaceContext);
  const { isNarrow } = useRoom();
  const emphasis = kind === 'main' || props['aria-checked'] ? 'strong' : 'soft';
  const look = LOOKS[surface][props.disabled ? 'disabled' : emphasis];
  const { color, ...box } = look;
  // A main button's words come first when they need the whole width.
  const draw = (glyph?: Glyph) =>
    glyph &&
    !(isNarrow && kind === 'main') && <Icon glyph={glyph} color={color} />;

  return (
    <Tappable {...props} style={[styles.button, styles[kind], box, style]}>
      {look === LOOKS.card.strong && (
        <Gradient
          from={colors.violet}
          to={colors.brightViolet}
          direction="across"
        />
      )}
      {draw(icon)}
      <AppText preset={TEXT_PRESETS[kind]} style={[styles.label, { color }]}>
        {props.label}
      </AppText>
      {draw(iconAfter)}
    </Tappable>
  );
}
