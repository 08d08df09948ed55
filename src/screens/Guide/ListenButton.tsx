import { useTranslation } from 'react-i18next';
import { SpeakerIcon, StopIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { wordsAtStep } from '../../services/narration';
import type { OpenGuide } from '../../store/guideStore';

export function ListenButton({ open }: { open: OpenGuide }) {
  const { t, i18n } = useTranslation();
  const speaking = useAppStore('speech', state => state.speaking);
  const { say, stop } = useActions('speech');
  const { spoken } = wordsAtStep(i18n, open, open.stepIndex);
  return speaking ? (
    <Button label={t('guide.stop')} icon={StopIcon} onPress={stop} />
  ) : (
    <Button
      label={t('guide.listen')}
      icon={SpeakerIcon}
      onPress={() => say(spoken, open.guide.language)}
    />
  );
}
