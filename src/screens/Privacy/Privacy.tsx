import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText/AppText';
import { Card } from '../../components/ui/Card/Card';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';

export function Privacy() {
  const { t } = useTranslation();
  return (
    <Screen topBar={useBackBar(t('privacy.title'))}>
      {t('privacy.sections', { returnObjects: true }).map(section => (
        <Card key={section.heading}>
          <AppText role="heading" preset="heading">
            {section.heading}
          </AppText>
          <AppText>{section.body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
