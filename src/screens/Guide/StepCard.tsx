import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SuccessIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { ACTION_CUES } from '../../components/ui/Marks/actionCues';
import { Pill } from '../../components/ui/Pill/Pill';
import { useNarration } from '../../hooks/useNarration';
import { useOpenGuide } from '../../hooks/useOpenGuide';
import { useRoom } from '../../hooks/useRoom';
import { wordsAtStep } from '../../services/narration';
import styles from './Guide.style';

export function StepCard({ button }: { button: ReactNode }) {
  const { t, i18n } = useTranslation();
  const { isNarrow } = useRoom();
  const open = useOpenGuide();
  const { guide, stepIndex } = open;
  const step = guide.steps[stepIndex];

  const words = wordsAtStep(i18n, open, stepIndex);
  useNarration(words.spoken, guide.language, stepIndex);

  return (
    <Card>
      {step && (
        <View style={styles.stepHeading}>
          <AppText preset="label" quiet>
            {t('guide.stepOf', {
              step: stepIndex + 1,
              total: guide.steps.length,
            })}
          </AppText>
          {!isNarrow && button}
        </View>
      )}
      <AppText preset={step ? 'step' : 'heading'}>{words.instruction}</AppText>
      {step && step.action !== 'tap' && (
        <Pill
          icon={ACTION_CUES[step.action]}
          text={t(`guide.actions.${step.action}`)}
        />
      )}
      {words.ending && <Pill icon={SuccessIcon} text={words.ending} />}
      {words.aboutScreen && (
        <AppText preset="small" quiet>
          {words.aboutScreen}
        </AppText>
      )}
      {(isNarrow || !step) && button}
    </Card>
  );
}
