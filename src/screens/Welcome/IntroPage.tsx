import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { SampleScreen } from './SampleScreen';

export function IntroPage() {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" preset="title">
        {t('welcome.intro.title')}
      </AppText>
      <AppText>{t('welcome.intro.body')}</AppText>
      <SampleScreen />
    </>
  );
}
