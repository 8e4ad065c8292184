import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, Screen, spacing, Stack, Text, type IconComponent } from '@/design-system';

const STEP_COUNT = 3;

interface ResetStepProps {
  step: number;
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}

/** The layout that the steps of the password reset share. */
export function ResetStep({ step, icon, title, message, children }: ResetStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      headerContent={
        <Text variant="overline" color="textSecondary" align="center">
          {t('auth.reset.step', { step, stepCount: STEP_COUNT })}
        </Text>
      }
      contentStyle={styles.content}
    >
      <Stack gap="sm" align="center" style={styles.introduction}>
        <IconTile icon={icon} size={72} isRound />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 520, gap: spacing.lg },
  introduction: { paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
