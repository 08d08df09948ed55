import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../../contract/text';
import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { Card } from '../../components/ui/Card/Card';
import { Screen } from '../../components/ui/Screen/Screen';
import { TextField } from '../../components/ui/TextField/TextField';
import { MEMO_CHARACTERS } from '../../db/records';
import { useOpenGuide } from '../../hooks/useOpenGuide';
import { useRoom } from '../../hooks/useRoom';
import { useActions } from '../../hooks/useRuntime';
import layout from '../../styles/layout';
import styles from './Memo.style';

export function Memo() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useRoom();
  const { guide, goal, unsavedMemo } = useOpenGuide();
  const { editMemo, saveMemo } = useActions('guide');
  const { confirm, tell } = useActions('dialogs');
  const pastGuides = useActions('pastGuides');
  const [isSaved, setIsSaved] = useState(false);

  const text = unsavedMemo ?? guide.memo;
  const memo = text.trim();
  const length = countCharacters(memo);
  const tooLong = length > MEMO_CHARACTERS;

  usePreventRemove(unsavedMemo !== null, async ({ data }) => {
    if (await confirm('discardMemo')) {
      editMemo(null);
      navigation.dispatch(data.action);
    }
  });

  // Only after a render has lifted the guard above.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function save() {
    if (await saveMemo(memo)) {
      pastGuides.replace({ guide: { ...guide, memo }, goal });
      setIsSaved(true);
    } else {
      tell('storageFull');
    }
  }

  return (
    <Screen
      topBar={{
        title: isNarrow ? undefined : t('memo.title'),
        backLabel: t('common.cancel'),
        onBack: navigation.goBack,
      }}
      pinned={
        <Button
          kind="main"
          // The keyboard can hide the problem under the field.
          label={t(tooLong ? 'memo.cannotSave' : 'memo.save')}
          icon={tooLong ? undefined : CheckIcon}
          disabled={tooLong}
          onPress={save}
        />
      }
    >
      <Card style={layout.grow}>
        <TextField
          autoFocus
          fillsHeight
          label={t('memo.label')}
          value={text}
          onChangeText={typed => editMemo(typed === guide.memo ? null : typed)}
          problem={tooLong ? t('memo.tooLong') : undefined}
        />
        <AppText preset="small" quiet style={styles.counter}>
          {t('memo.counter', { length, limit: MEMO_CHARACTERS })}
        </AppText>
      </Card>
    </Screen>
  );
}
