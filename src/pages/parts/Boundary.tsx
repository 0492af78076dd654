import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { Hero } from '../../components/text/Hero';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

const Fallback = ({ resetErrorBoundary }: FallbackProps) => (
  <Screen bare="both">
    <Hero icon="alert" title={t('Something went wrong')}>
      {t('This screen couldn’t be shown. Your runs and entries are safe.')}
    </Hero>
    <Button label={t('Try again')} onPress={() => resetErrorBoundary()} />
  </Screen>
);

/** Each screen has one, so the tabs and the back button still work when it fails. */
export function Boundary({ children }: { children: ReactNode }) {
  const { logFailure } = useStores();
  return (
    <ErrorBoundary FallbackComponent={Fallback} onError={(error) => logFailure('showing a screen', error)}>
      {children}
    </ErrorBoundary>
  );
}
