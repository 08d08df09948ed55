import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { usePhoneKind } from '../../hooks/usePhoneKind';
import { PhoneDrawing } from './PhoneDrawing';
import styles from './Welcome.style';

export function ScreenshotPage() {
  const { t } = useTranslation();
  const phoneKind = usePhoneKind();
  return (
    <>
      <AppText role="heading" preset="title">
        {t('welcome.screenshot.title')}
      </AppText>

      <Card style={styles.centred}>
        <AppText preset="heading">
          {t(`welcome.screenshot.${phoneKind}`)}
        </AppText>
        <PhoneDrawing kind={phoneKind} />
      </Card>
      <AppText>{t('welcome.screenshot.body')}</AppText>
    </>
  );
}
