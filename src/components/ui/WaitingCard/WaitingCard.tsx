import type { PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import layout from '../../../styles/layout';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import styles from './WaitingCard.style';

export function WaitingCard({
  text,
  children,
}: PropsWithChildren<{ text: string }>) {
  useAnnouncement(text);
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden size="large" color={colors.brightViolet} />
      <AppText preset="heading" style={layout.centredText}>
        {text}
      </AppText>
      {children}
    </Card>
  );
}
