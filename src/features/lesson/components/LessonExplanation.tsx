import type { Lesson } from '@domain/catalog';
import { parseLessonBody } from '@domain/lessonBody';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, QueryView, SkeletonList, Stack, StepList, Text } from '@/design-system';
import { useLessonMarkdown } from '@/features/catalog';

function Section({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Card gap="xs">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{text}</Text>
    </Card>
  );
}

function LessonBody({ markdown }: { markdown: string }): ReactElement {
  const { t } = useTranslation();
  const body = useMemo(() => parseLessonBody(markdown), [markdown]);

  return (
    <Stack gap="lg">
      <Notice tone="warning" icon={LifeBuoy} title={t('lesson.safetyTitle')} message={body.safetyNote} />
      {body.introduction !== '' && <Text color="textSecondary">{body.introduction}</Text>}
      <StepList steps={body.steps.map(({ title, text }) => ({ title, description: text }))} />
      {body.troubleshooting !== '' && (
        <Section title={t('lesson.troubleshootingTitle')} text={body.troubleshooting} />
      )}
      {body.extraSections.map((section, index) => (
        <Section key={index} {...section} />
      ))}
    </Stack>
  );
}

export function LessonExplanation({ lesson }: { lesson: Lesson }): ReactElement {
  return (
    <QueryView query={useLessonMarkdown(lesson)} skeleton={<SkeletonList rowCount={4} rowHeight={56} />}>
      {(markdown) => <LessonBody markdown={markdown} />}
    </QueryView>
  );
}
