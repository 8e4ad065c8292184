import { findNextLesson, type Lesson } from '@domain/catalog';
import type { Child } from '@domain/children';
import { impactAsync } from 'expo-haptics';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '@/design-system';
import { useCatalog } from '@/features/catalog';
import { markLessonDone, recordChange, useIsLessonDone } from '@/features/progress';
import { useAppNavigation } from '@/features/routes';
import { useSession } from '@/services/session';

/** A longer name wraps the button's label on a small phone. */
const MAX_LABEL_NAME_LENGTH = 10;

export function CompletionFooter({ lesson, child }: { lesson: Lesson; child: Child }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const isDone = useIsLessonDone(child.id, lesson.id);
  const nextLesson = findNextLesson(catalog, lesson.id);

  function markDone(): void {
    const beadKey = markLessonDone(session, child.id, lesson, catalog);
    if (beadKey) navigation.navigate('BeadEarned', { childId: child.id, beadKey });
    else void impactAsync();
  }

  if (!isDone) {
    const fullLabel = t('lesson.markDone', { name: child.name });
    const label = child.name.length > MAX_LABEL_NAME_LENGTH ? t('lesson.markDoneShort') : fullLabel;
    return <Button icon={Check} label={label} aria-label={fullLabel} onPress={markDone} />;
  }

  return (
    <>
      <Row gap="sm">
        <Icon icon={CircleCheck} color="success" />
        <Text variant="rowTitle" color="success" role="status" numberOfLines={2} style={styles.doneLabel}>
          {t('lesson.done', { name: child.name })}
        </Text>
        <Button
          variant="plain"
          size="medium"
          label={t('lesson.undo')}
          onPress={() => recordChange(session, child.id, { kind: 'undo', lessonId: lesson.id })}
        />
      </Row>
      {nextLesson ? (
        <Button
          icon={ArrowRight}
          label={t('lesson.nextLesson')}
          onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
        />
      ) : (
        <Button
          icon={ArrowRight}
          label={t('lesson.finalTest')}
          onPress={() => navigation.replace('FinalTest')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ doneLabel: { flex: 1 } });
