import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useChildren } from '../hooks/useChildren';

export function ChildrenRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = useChildren().map((child) => child.name);

  return (
    <ListRow
      icon={Baby}
      tone="warning"
      title={t('children.title')}
      value={names.join(', ')}
      onPress={() => navigation.navigate('Children')}
    />
  );
}
