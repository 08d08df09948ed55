import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ClockIcon, SettingsIcon } from '../../assets/icons';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { LinkCard } from '../../components/ui/LinkCard/LinkCard';
import { OfflineNote } from '../../components/ui/OfflineNote/OfflineNote';
import { Screen } from '../../components/ui/Screen/Screen';
import { Wordmark } from '../../components/ui/Wordmark/Wordmark';
import { useRoom } from '../../hooks/useRoom';
import { useAppStore } from '../../hooks/useRuntime';
import { ChooseButton } from './ChooseButton';
import { ContinueCards } from './ContinueCards';
import { GoalCard } from './GoalCard';
import { QuestionsLeft } from './QuestionsLeft';
import { useSharedInPictures } from './useSharedInPictures';

export function Home() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useRoom();
  const continuedGoalId = useAppStore('draft', it => it.draft.continuedGoalId);
  useSharedInPictures();

  return (
    <Screen
      pinned={isShort && <ChooseButton />}
      scrollKey={continuedGoalId ?? undefined}
    >
      <Wordmark />
      <OfflineNote />
      <GoalCard>{!isShort && <ChooseButton />}</GoalCard>
      <ContinueCards />
      <LinkCard
        label={t('pastGuides.title')}
        leading={<IconBubble glyph={ClockIcon} />}
        onPress={() => navigation.navigate('PastGuides')}
      />
      <LinkCard
        label={t('settings.title')}
        leading={<IconBubble glyph={SettingsIcon} />}
        onPress={() => navigation.navigate('Settings')}
      />
      <QuestionsLeft />
    </Screen>
  );
}
