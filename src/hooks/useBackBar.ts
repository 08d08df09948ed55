import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The top bar of a screen whose way out is simply Back. */
export function useBackBar(title?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { title, backLabel: t('common.back'), onBack: navigation.goBack };
}
