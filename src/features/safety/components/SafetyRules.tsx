import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, Row, Stack, Text } from '@/design-system';

const RULES = [
  { key: 'reach', icon: Hand },
  { key: 'phone', icon: PhoneOff },
  { key: 'force', icon: Heart },
  { key: 'warmth', icon: Thermometer },
  { key: 'floats', icon: LifeBuoy },
  { key: 'health', icon: Stethoscope },
] as const;

export function SafetyRules(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card role="list" gap="lg">
      {RULES.map(({ key, icon }) => (
        <Row key={key} role="listitem" accessible gap="md" align="flex-start">
          <IconTile icon={icon} />
          <Stack flex={1}>
            <Text variant="subheading">{t(`safety.rules.${key}.title`)}</Text>
            <Text variant="small" color="textSecondary">
              {t(`safety.rules.${key}.text`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
