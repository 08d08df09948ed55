import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InfoIcon, ProblemIcon, type Glyph } from '../../../assets/icons';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { IconBubble } from '../IconBubble/IconBubble';

interface Props {
  text: string;
  detail?: string;
  icon?: Glyph;
  /** Something went wrong, so a screen reader says it without being asked. */
  isProblem?: boolean;
  children?: ReactNode;
}

export function Note({ text, detail, icon, isProblem, children }: Props) {
  useAnnouncement(isProblem ? text : undefined);

  return (
    <Card>
      <View style={layout.row}>
        <IconBubble
          glyph={icon ?? (isProblem ? ProblemIcon : InfoIcon)}
          color={isProblem ? colors.deepRed : colors.violet}
        />
        <AppText preset="label" style={layout.fill}>
          {text}
        </AppText>
      </View>
      {detail ? (
        <AppText preset="small" quiet>
          {detail}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
