import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, Icon, radii, Row, spacing, Stack, Text } from '@/design-system';

export function EmergencyPanel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <Stack gap="md" style={styles.panel}>
      <Row gap="md">
        <Icon icon={Siren} color="error" size={26} />
        <Text role="heading" variant="subheading" color="error" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.errorContainer },
  title: { flex: 1 },
}));
