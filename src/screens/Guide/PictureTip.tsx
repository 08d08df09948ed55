import { useTranslation } from 'react-i18next';
import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePhoneKind } from '../../hooks/usePhoneKind';
import { useRoom } from '../../hooks/useRoom';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import styles from './Guide.style';

/** On her first guide only: without it, people tap the picture and wait. */
export function PictureTip() {
  const { t } = useTranslation();
  const { isNarrow } = useRoom();
  const phoneKind = usePhoneKind();
  const seen = useAppStore('settings', it => it.settings.pictureTipSeen);
  const { change } = useActions('settings');

  function dismiss() {
    if (!seen) {
      change({ pictureTipSeen: true });
    }
  }
  useOnLeave(dismiss);

  if (seen) {
    return null;
  }
  return (
    <Card style={!isNarrow && styles.tipRow}>
      <AppText preset="small" style={styles.tipWords}>
        <AppText preset="smallLabel">{t('guide.tip.title')}</AppText>{' '}
        {t(`guide.tip.${phoneKind}`)}
      </AppText>
      <Button
        kind={isNarrow ? 'plain' : 'tile'}
        label={t('guide.tip.dismiss')}
        icon={CheckIcon}
        onPress={dismiss}
      />
    </Card>
  );
}
