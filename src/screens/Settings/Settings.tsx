import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BookIcon, DeleteIcon, LockIcon } from '../../assets/icons';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { LinkCard } from '../../components/ui/LinkCard/LinkCard';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBackBar } from '../../hooks/useBackBar';
import { useActions } from '../../hooks/useRuntime';
import { colors } from '../../styles/theme';
import { PlanSettings } from './PlanSettings';
import { SpeechSettings } from './SpeechSettings';

export function Settings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, tell } = useActions('dialogs');
  const { removeAll } = useActions('pastGuides');

  async function deleteAllIfConfirmed() {
    if (await confirm('deleteAll')) {
      tell((await removeAll()) ? 'allDeleted' : 'deleteFailed');
    }
  }

  return (
    <Screen topBar={useBackBar(t('settings.title'))}>
      <SpeechSettings />
      <PlanSettings />
      <LinkCard
        label={t('settings.replayWelcome')}
        leading={<IconBubble glyph={BookIcon} />}
        onPress={() => navigation.navigate('Welcome')}
      />
      <LinkCard
        label={t('privacy.title')}
        leading={<IconBubble glyph={LockIcon} />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <LinkCard
        label={t('settings.deleteAll')}
        leading={<IconBubble glyph={DeleteIcon} color={colors.deepRed} />}
        onPress={deleteAllIfConfirmed}
      />
    </Screen>
  );
}
