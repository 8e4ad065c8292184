import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useSelectedChild } from '@/features/children';
import { useAppNavigation } from '@/features/routes';
import { useFinalTestQuery } from '../hooks/useFinalTest';

export function FinalTestRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: test } = useFinalTestQuery(useSelectedChild().id);
  const hasStarted = test && (test.submission !== null || test.clips.length > 0);

  return (
    <ListRow
      icon={Award}
      title={t('finalTest.title')}
      value={hasStarted ? t(`finalTest.statuses.${test.status}`) : undefined}
      onPress={() => navigation.navigate('FinalTest')}
    />
  );
}
