import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card/Card';
import type { Settings } from '../../db/records';
import { useSilenceOnLeaving } from '../../hooks/useNarration';
import { usePhone } from '../../hooks/usePhone';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { Choice } from './Choice';

export function SpeechSettings() {
  const { t } = useTranslation();
  const { language } = usePhone().locale;
  const settings = useAppStore('settings', state => state.settings);
  const { change } = useActions('settings');
  const { say } = useActions('speech');
  const { tell } = useActions('dialogs');
  useSilenceOnLeaving();

  async function save(changes: Partial<Settings>) {
    if (!(await change(changes))) {
      tell('storageFull');
    }
  }

  return (
    <Card>
      <Choice
        label={t('settings.readAloud')}
        options={[
          { label: t('settings.on'), value: true },
          { label: t('settings.off'), value: false },
        ]}
        chosen={settings.readAloud}
        onChoose={readAloud => save({ readAloud })}
      />
      <Choice
        label={t('settings.speed')}
        options={[
          { label: t('settings.rates.slow'), value: 'slow' as const },
          { label: t('settings.rates.normal'), value: 'normal' as const },
        ]}
        chosen={settings.speechRate}
        onChoose={speechRate => {
          save({ speechRate });
          say(t('settings.sample'), language);
        }}
      />
    </Card>
  );
}
