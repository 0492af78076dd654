import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { Text } from '../text/Text';
import { Row } from './flex';
import { ScrollLock } from './scrollLock';

/** The props that make any scrolling screen refresh when pulled. */
export function usePullToRefresh(onRefresh?: () => Promise<void>): Pick<ScrollViewProps, 'refreshControl'> {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return {};
  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return { refreshControl: <RefreshControl refreshing={refreshing} onRefresh={refresh} /> };
}

interface Props {
  /** The side that no header or tab bar keeps clear of the system's bars. */
  bare: 'top' | 'bottom' | 'both';
  title?: string;
  action?: ReactNode;
  onRefresh?: () => Promise<void>;
  scrollRef?: Ref<ScrollViewInstance>;
  /** Stays in sight beneath what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ bare, title, action, onRefresh, scrollRef, footer, children }: Props) {
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const [isLocked, setLocked] = useState(false);
  const paddingBottom = space.xl + (bare === 'top' ? 0 : insets.bottom);
  return (
    <Ground style={{ paddingTop: bare === 'bottom' ? 0 : insets.top }}>
      <ScrollView
        ref={scrollRef}
        testID="screen"
        tabIndex={0}
        scrollEnabled={!isLocked}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: space.md,
          padding: space.lg,
          paddingBottom: footer ? space.lg : paddingBottom,
        }}
        {...usePullToRefresh(onRefresh)}
      >
        {title !== undefined && (
          <TitleRow $spread>
            <Text variant="largeTitle" role="heading">
              {title}
            </Text>
            {action}
          </TitleRow>
        )}
        <ScrollLock value={setLocked}>{children}</ScrollLock>
      </ScrollView>
      {footer && (
        <View style={{ gap: space.sm, padding: space.lg, paddingTop: space.sm, paddingBottom }}>{footer}</View>
      )}
    </Ground>
  );
}

export const Ground = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const TitleRow = styled(Row)`
  min-height: ${({ theme }) => theme.touchTarget}px;
`;
