import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  illustrations,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@/design-system';
import { useIsStaff } from '@/features/profile';
import { useAppNavigation } from '@/features/routes';
import { useSession } from '@/services/session';
import { addChild } from '../children';
import { ChildFields } from '../components/ChildFields';
import { useChildForm } from '../hooks/useChildForm';

/** The navigator replaces this screen with Home as soon as the account has a child. */
export function ChildSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();
  const session = useSession();
  const isStaff = useIsStaff();
  const { control, formState, handleSubmit } = useChildForm();
  const name = useWatch({ control, name: 'name' }).trim();

  return (
    <Screen
      footerVariant="plain"
      footer={
        <Button
          label={name ? t('children.setup.start', { name }) : t('children.setup.startUnnamed')}
          isLoading={formState.isSubmitting || formState.isSubmitSuccessful}
          onPress={handleSubmit((details) => addChild(session, details))}
        />
      }
    >
      <Row gap="lg" style={styles.header}>
        <Stack flex={1} gap="sm">
          <Text role="heading" variant="title">
            {t('children.setup.title')}
          </Text>
          <Text color="textSecondary">{t('children.setup.subtitle')}</Text>
        </Stack>
        {!isLargeText && <Avatar name="" image={illustrations.childAvatar} size={88} />}
      </Row>
      <ChildFields control={control} />
      <Row justify="center" wrap>
        <Button
          variant="plain"
          label={t('children.setup.account')}
          onPress={() => navigation.navigate('Account')}
        />
        {isStaff && (
          <Button
            variant="plain"
            label={t('children.setup.staff')}
            onPress={() => navigation.navigate('Staff')}
          />
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.md, marginBottom: spacing.sm } });
