import { observer } from 'mobx-react';
import { PaceColumns } from '../../components/charts/PaceColumns';
import { Column } from '../../components/layout/flex';
import { Headline } from '../../components/text/Figure';
import type { Session } from '../../interfaces/laps';
import { repColumns, sessionHeadline } from '../../modules/format/sessions';
import { t } from '../../modules/format/words';
import { useStores } from '../../stores/useStores';

export const SessionBars = observer(function SessionBars({ session }: { session: Session }) {
  const { comparisons, settings } = useStores();
  const { units } = settings;
  const described = comparisons.describeSession(session);
  const { title, note } = sessionHeadline(described, units);
  return (
    <Column $gap="sm">
      <Headline variant="title" tone="pace" measure={[{ value: title }]} note={note} />
      <PaceColumns summary={t('The reps. Taller is faster.')} columns={repColumns(described, units)} barHeight={90} />
    </Column>
  );
});
