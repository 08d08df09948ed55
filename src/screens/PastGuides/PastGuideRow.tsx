import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteIcon, PencilIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { Pill } from '../../components/ui/Pill/Pill';
import { Tappable } from '../../components/ui/Tappable/Tappable';
import { Thumbnail } from '../../components/ui/Thumbnail/Thumbnail';
import type { LibraryEntry } from '../../db/libraryRepository';
import { usePhone } from '../../hooks/usePhone';
import { useRoom } from '../../hooks/useRoom';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import type { PastGuide } from '../../store/pastGuidesStore';
import { excerpt } from '../../utils/excerpt';
import styles from './PastGuides.style';
import { SwipeToDelete } from './SwipeToDelete';

/** Longer than usual, because a slow tap must still open the guide. */
const LONG_PRESS_MS = 900;

function GuideLink({
  entry,
  onLongPress,
}: {
  entry: LibraryEntry;
  onLongPress(): void;
}) {
  const navigation = useNavigation();
  const { isNarrow } = useRoom();
  const { open } = useActions('guide');
  const { dialogs } = useRuntime().stores;
  const { guide, goal } = entry;
  const title = excerpt(goal?.text ?? guide.steps[0]?.text ?? guide.summary);
  const date = usePhone().locale.formatDate(guide.createdAt, 'dateTime');
  const memoExcerpt = excerpt(guide.memo);

  function openReadOnly() {
    // A swipe can end as a press too.
    if (!dialogs.getState().dialog) {
      open({ ...entry, readOnly: true });
      navigation.navigate('Guide');
    }
  }

  return (
    <Tappable
      label={[title, date, memoExcerpt].filter(Boolean).join(', ')}
      onPress={openReadOnly}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_MS}
      style={[styles.wide, !isNarrow && styles.sideBySide]}
    >
      <Thumbnail pictureId={guide.id} />
      <View style={styles.wide}>
        <AppText preset="label">{title}</AppText>
        <AppText preset="small" quiet>
          {date}
        </AppText>
        {memoExcerpt ? <Pill icon={PencilIcon} text={memoExcerpt} /> : null}
      </View>
    </Tappable>
  );
}

export const PastGuideRow = memo(({ id, entry }: PastGuide) => {
  const { t } = useTranslation();
  const { isWide } = useRoom();
  const { remove } = useActions('pastGuides');
  const { confirm, tell } = useActions('dialogs');

  async function deleteIfConfirmed() {
    if ((await confirm('deleteGuide')) && !(await remove(id))) {
      tell('deleteFailed');
    }
  }

  return (
    <SwipeToDelete onSwiped={deleteIfConfirmed}>
      <Card style={isWide && styles.sideBySide}>
        {entry ? (
          <GuideLink entry={entry} onLongPress={deleteIfConfirmed} />
        ) : (
          <AppText quiet style={styles.wide}>
            {t('pastGuides.damaged')}
          </AppText>
        )}
        <Button
          kind={isWide ? 'tile' : 'plain'}
          label={t('pastGuides.delete')}
          icon={DeleteIcon}
          onPress={deleteIfConfirmed}
        />
      </Card>
    </SwipeToDelete>
  );
});
