import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PencilIcon, SendIcon } from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import layout from '../../styles/layout';

export function FamilyButtons({ onSend }: { onSend(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layout.wrappingRow}>
      <Button
        label={t('guide.share')}
        icon={SendIcon}
        onPress={onSend}
        style={layout.grow}
      />
      <Button
        label={t('memo.title')}
        icon={PencilIcon}
        onPress={() => navigation.navigate('Memo')}
        style={layout.grow}
      />
    </View>
  );
}
