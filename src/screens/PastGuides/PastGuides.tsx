import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';
import { ClockIcon } from '../../assets/icons';
import { Backdrop } from '../../components/ui/Backdrop/Backdrop';
import { Button } from '../../components/ui/Button/Button';
import { Note } from '../../components/ui/Note/Note';
import { DisplacedTitle, TopBar } from '../../components/ui/TopBar/TopBar';
import { useBackBar } from '../../hooks/useBackBar';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import type { PastGuide } from '../../store/pastGuidesStore';
import { PastGuideRow } from './PastGuideRow';
import styles from './PastGuides.style';

const renderRow: ListRenderItem<PastGuide> = ({ item }) => (
  <PastGuideRow {...item} />
);

export function PastGuides() {
  const { t } = useTranslation();
  const topBar = useBackBar(t('pastGuides.title'));
  const guides = useAppStore('pastGuides', state => state.guides);
  const status = useAppStore('pastGuides', state => state.status);
  const { load, loadMore, unload } = useActions('pastGuides');

  useEffect(() => {
    load();
    return unload;
  }, [load, unload]);

  return (
    <Backdrop>
      <TopBar {...topBar} />
      <FlatList
        data={guides}
        renderItem={renderRow}
        onEndReached={loadMore}
        initialNumToRender={6}
        windowSize={7}
        indicatorStyle="white"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<DisplacedTitle title={topBar.title} />}
        ListEmptyComponent={
          status === 'ready' ? (
            <Note icon={ClockIcon} text={t('pastGuides.empty')} />
          ) : null
        }
        ListFooterComponent={
          status === 'failed' ? (
            <Note isProblem text={t('pastGuides.failed')}>
              <Button kind="main" label={t('common.retry')} onPress={load} />
            </Note>
          ) : null
        }
      />
    </Backdrop>
  );
}
