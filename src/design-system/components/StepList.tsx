import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii } from '../tokens';

export interface Step {
  title: string;
  description?: string;
}

export function StepList({ steps }: { steps: readonly Step[] }): ReactElement {
  const styles = useStyles();

  return (
    <Stack role="list" gap="md">
      {steps.map((step, index) => (
        <Row key={index} role="listitem" accessible align="flex-start" style={styles.step}>
          <View style={styles.number}>
            <Text variant="rowTitle" color="primary">
              {index + 1}
            </Text>
          </View>
          <View style={styles.text}>
            <Text variant="subheading">{step.title}</Text>
            {step.description ? (
              <Text color="textSecondary" style={styles.description}>
                {step.description}
              </Text>
            ) : null}
          </View>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { gap: 14 },
  number: {
    minWidth: 34,
    minHeight: 34,
    marginTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, minHeight: 42, justifyContent: 'center' },
  description: { fontSize: 15, lineHeight: 21 },
}));
