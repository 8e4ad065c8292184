import type { Answer } from '@domain/ask';
import { findLesson } from '@domain/catalog';
import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, illustrations, Notice, radii, Row, Skeleton, spacing, Stack, Text } from '@/design-system';
import { LessonLink, useCatalog } from '@/features/catalog';
import { EmergencyAdvice } from '@/features/safety';

const TAIL_RADIUS = 6;

function ReplyCard({ heading, children }: { heading: string; children: ReactNode }): ReactElement {
  return (
    <Card gap="md" style={styles.card}>
      <Row gap="sm">
        <Image source={illustrations.logoMark} accessibilityLabel="" style={styles.logo} />
        <Text variant="overline" color="primary" aria-live="polite" style={styles.heading}>
          {heading}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

export function AnswerCard({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  if (answer.kind === 'emergency') return <EmergencyAdvice />;

  const lessons = answer.lessonIds.flatMap((lessonId) => findLesson(catalog, lessonId) ?? []);
  return (
    <ReplyCard heading={t(answer.kind === 'lesson' ? 'ask.fromCourse' : 'ask.notInCourse')}>
      <Stack gap="sm">
        {answer.answer.split('\n\n').map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </Stack>
      {answer.isPreview && <Notice icon={Lock} message={t('ask.preview')} />}
      {lessons.length > 0 && (
        <Stack gap="sm">
          {lessons.map((lesson) => (
            <LessonLink key={lesson.id} lesson={lesson} />
          ))}
        </Stack>
      )}
    </ReplyCard>
  );
}

export function PendingAnswerCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <ReplyCard heading={t('ask.searching')}>
      <Stack gap="sm">
        <Skeleton height={16} />
        <Skeleton height={16} />
        <Skeleton height={16} width="60%" />
      </Stack>
      <Skeleton height={72} radius={radii.row} />
    </ReplyCard>
  );
}

const styles = StyleSheet.create({
  card: { borderTopLeftRadius: TAIL_RADIUS },
  logo: { width: spacing.xxxl, height: spacing.xxxl, borderRadius: radii.pill },
  heading: { flex: 1 },
});
