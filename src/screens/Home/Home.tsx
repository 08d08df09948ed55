import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AllPhotosIcon,
  ClockIcon,
  PictureIcon,
  SettingsIcon,
} from '../../assets/icons';
import { Button } from '../../components/ui/Button/Button';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { LinkCard } from '../../components/ui/LinkCard/LinkCard';
import { OfflineNote } from '../../components/ui/OfflineNote/OfflineNote';
import { Screen } from '../../components/ui/Screen/Screen';
import { Wordmark } from '../../components/ui/Wordmark/Wordmark';
import { useRoom } from '../../hooks/useRoom';
import { useAppStore } from '../../hooks/useRuntime';
import { ContinueCards } from './ContinueCards';
import { GoalCard } from './GoalCard';
import styles from './Home.style';
import { QuestionsLeft } from './QuestionsLeft';
import { useChooser } from './useChooser';

export function Home() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useRoom();
  const continuedGoalId = useAppStore('draft', it => it.draft.continuedGoalId);
  const { choose, disabled, offersAllPhotos } = useChooser();

  const chooseButton = (
    <Button
      kind="main"
      label={t('home.choose')}
      icon={PictureIcon}
      disabled={disabled}
      onPress={() => choose('screenshots')}
      style={styles.choose}
    />
  );

  return (
    <Screen
      pinned={isShort && chooseButton}
      scrollKey={continuedGoalId ?? undefined}
    >
      <Wordmark />
      <OfflineNote />
      <GoalCard>
        {!isShort && chooseButton}
        {offersAllPhotos && (
          <Button
            label={t('home.allPhotos')}
            icon={AllPhotosIcon}
            disabled={disabled}
            onPress={() => choose('all')}
          />
        )}
      </GoalCard>
      <ContinueCards>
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
      </ContinueCards>
      <QuestionsLeft />
    </Screen>
  );
}
