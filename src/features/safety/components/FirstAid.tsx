import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, StepList, Text } from '@/design-system';
import { useServices } from '@/services/services';
import { EmergencyPanel } from './EmergencyPanel';

const SIGN_KEYS = ['breathing', 'response', 'colour', 'seizure', 'afterWater', 'head', 'chemicals'] as const;
const RESCUE_STEP_KEYS = ['call', 'breaths', 'compressions'] as const;

/** `action` follows the list of emergency signs. */
export function FirstAid({ action }: { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const number = useServices().config.emergencyNumber;
  const rescueSteps = RESCUE_STEP_KEYS.map((key) => ({
    title: t(`safety.rescue.${key}.title`, { number }),
    description: t(`safety.rescue.${key}.text`),
  }));

  return (
    <>
      <EmergencyPanel title={t('safety.signsTitle')}>
        <Stack role="list" gap="xs">
          {SIGN_KEYS.map((key) => (
            <Row key={key} role="listitem" gap="sm" align="flex-start">
              <Text aria-hidden color="error">
                •
              </Text>
              <Stack flex={1}>
                <Text>{t(`safety.signs.${key}`)}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
        {action}
      </EmergencyPanel>
      <Card gap="md">
        <Text role="heading" variant="subheading">
          {t('safety.rescueTitle')}
        </Text>
        <StepList steps={rescueSteps} />
      </Card>
    </>
  );
}
