import { useIsFocused, type NavigationContainerRef } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect } from 'react';
import { Toast } from '../../components/feedback/Toast';
import { formatNews } from '../../modules/format/problems';
import { useStores } from '../../stores/useStores';
import type { StackScreens } from '../navigation';

/** At the foot of the screen in front, which makes room for it. */
export const PassingNotice = observer(function PassingNotice({ isAboveTabs = false }: { isAboveTabs?: boolean }) {
  const { notices } = useStores();
  const { current } = notices;
  const isFocused = useIsFocused();
  return (
    current &&
    isFocused && (
      <Toast message={formatNews(current.news)} isAboveTabs={isAboveTabs} onDismiss={() => notices.dismiss()} />
    )
  );
});

/** Takes a notice away when the screen that it appeared on is left. */
export const NoticeKeeper = observer(function NoticeKeeper({
  navigation,
}: {
  navigation: NavigationContainerRef<StackScreens>;
}) {
  const { notices } = useStores();
  const { current } = notices;
  useEffect(() => {
    if (!current) return;
    const screenKey = navigation.getCurrentRoute()?.key;
    return navigation.addListener('state', () => navigation.getCurrentRoute()?.key !== screenKey && notices.dismiss());
  }, [current, navigation, notices]);
  return null;
});
