import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Language } from '../../../contract/guide';
import { SpeakerIcon, StopIcon, SuccessIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { ACTION_CUES } from '../../components/ui/Marks/actionCues';
import { Pill } from '../../components/ui/Pill/Pill';
import type { Guide } from '../../db/records';
import { useRoom } from '../../hooks/useRoom';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import type { StepWords } from '../../services/narration';
import layout from '../../styles/layout';
import styles from './Guide.style';

function ListenButton({
  text,
  language,
}: {
  text: string;
  language: Language;
}) {
  const { t } = useTranslation();
  const kind = useRoom().isNarrow ? 'plain' : 'tile';
  const speaking = useAppStore('speech', state => state.speaking);
  const { say, stop } = useActions('speech');
  return speaking ? (
    <Button
      kind={kind}
      label={t('guide.stop')}
      icon={StopIcon}
      onPress={stop}
    />
  ) : (
    <Button
      kind={kind}
      label={t('guide.listen')}
      icon={SpeakerIcon}
      onPress={() => say(text, language)}
    />
  );
}

interface Props {
  guide: Guide;
  stepIndex: number;
  words: StepWords;
}

export function StepCard({ guide, stepIndex, words }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useRoom();
  const step = guide.steps[stepIndex];
  return (
    <Card>
      <View style={isNarrow ? layout.stack : styles.stepRow}>
        <View style={styles.stepWords}>
          {step && (
            <AppText preset="smallLabel" quiet>
              {t('guide.stepOf', {
                step: stepIndex + 1,
                total: guide.steps.length,
              })}
            </AppText>
          )}
          <AppText preset={step ? 'step' : 'heading'}>
            {words.instruction}
          </AppText>
        </View>
        <ListenButton text={words.spoken} language={guide.language} />
      </View>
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
    </Card>
  );
}
