import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SuccessIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { Icon } from '../../components/ui/Icon/Icon';
import { Tappable } from '../../components/ui/Tappable/Tappable';
import { useNarration } from '../../hooks/useNarration';
import { usePhone } from '../../hooks/usePhone';
import layout from '../../styles/layout';
import { colors } from '../../styles/theme';
import { boxAround, type Circle } from '../../utils/geometry';
import { SampleScreen } from './SampleScreen';
import styles from './Welcome.style';

const PRAISE_MS = 2000;

export function PracticePage({ onPractised }: { onPractised(): void }) {
  const { t } = useTranslation();
  const { device, locale } = usePhone();
  const [stage, setStage] = useState<'body' | 'hint' | 'wellDone'>('body');
  const message = t(`welcome.practice.${stage}`);
  useNarration(message, locale.language);

  const moveOn = useEffectEvent(onPractised);
  useEffect(() => {
    if (stage === 'wellDone') {
      device.haptic('succeeded');
      const timer = setTimeout(() => moveOn(), PRAISE_MS);
      return () => clearTimeout(timer);
    }
  }, [device, stage]);

  if (stage === 'wellDone') {
    return (
      <Card style={[styles.centred, styles.praise]}>
        <Icon glyph={SuccessIcon} color={colors.brightViolet} size={96} />
        <AppText role="heading" preset="title" style={layout.centredText}>
          {message}
        </AppText>
      </Card>
    );
  }

  const renderTargets = (circle: Circle) => (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        aria-label={t('welcome.practice.screen')}
        onPress={() => setStage('hint')}
        style={layout.fill}
      />
      <Tappable
        label={t('welcome.practice.target')}
        onPress={() => setStage('wellDone')}
        style={[styles.target, boxAround(circle)]}
      />
    </View>
  );

  return (
    <>
      <AppText role="heading" preset="title">
        {t(`welcome.practice.${stage === 'hint' ? 'nearly' : 'title'}`)}
      </AppText>
      <AppText preset="label">{message}</AppText>
      <SampleScreen overlay={renderTargets} />
    </>
  );
}
