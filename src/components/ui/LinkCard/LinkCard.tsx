import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ForwardIcon } from '../../../assets/icons';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Tappable } from '../Tappable/Tappable';

interface Props {
  label: string;
  detail?: string;
  leading: ReactNode;
  onPress(): void;
}

export function LinkCard({ label, detail, leading, onPress }: Props) {
  return (
    <Tappable label={label} accessibilityHint={detail} onPress={onPress}>
      <Card style={layout.row}>
        {leading}
        <View style={layout.fill}>
          <AppText preset="label">{label}</AppText>
          {detail ? (
            <AppText preset="small" quiet>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Icon glyph={ForwardIcon} color={colors.ink} />
      </Card>
    </Tappable>
  );
}
