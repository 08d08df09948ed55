import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import logo from '../../../assets/logo.png';
import layout from '../../../styles/layout';
import { AppText } from '../AppText/AppText';
import styles from './Wordmark.style';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <AppText role="heading" preset="title">
        {t('common.appName')}
      </AppText>
    </View>
  );
}
