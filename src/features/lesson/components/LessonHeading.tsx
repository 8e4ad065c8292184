import type { Lesson } from '@domain/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bead, Row, Stack, Text } from '@/design-system';

export function LessonHeading({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <Text variant="title" role="heading">
        {lesson.title}
      </Text>
      {lesson.beadKey && (
        <Row gap="sm">
          <Bead beadKey={lesson.beadKey} state="earned" size={24} hasCheckBadge={false} />
          <Text variant="small" color="textSecondary" style={styles.beadLabel}>
            {t('lesson.countsTowards', { bead: t(`beads.names.${lesson.beadKey}`).toLowerCase() })}
          </Text>
        </Row>
      )}
      <Text>{lesson.aim}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ beadLabel: { flex: 1 } });
