import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow, ListSection, Screen, Text } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { formatChildAge } from '../formatChildAge';
import { useChildren } from '../hooks/useChildren';

export function ChildrenScreen({ navigation }: ScreenProps<'Children'>): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();

  return (
    <Screen title={t('children.title')}>
      <Text color="textSecondary">{t('children.intro')}</Text>
      <ListSection>
        {children.map(({ id, name, birthDate, environment }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={[formatChildAge(birthDate), t(`children.environments.${environment}.title`)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('ChildForm', { childId: id })}
          />
        ))}
      </ListSection>
      <Button
        variant="tonal"
        icon={Plus}
        label={t('children.add')}
        onPress={() => navigation.navigate('ChildForm')}
      />
    </Screen>
  );
}
