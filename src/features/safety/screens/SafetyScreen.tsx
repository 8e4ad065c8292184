import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, lessonCovers, radii, Screen, spacing, Stack, Text } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useSetting } from '@/services/store';
import { EmergencyCallButton } from '../components/EmergencyCallButton';
import { FirstAid } from '../components/FirstAid';
import { SafetyRules } from '../components/SafetyRules';
import { hasSeenSafetySetting } from '../useHasSeenSafety';

export function SafetyScreen({ navigation, route }: ScreenProps<'Safety'>): ReactElement {
  const { t } = useTranslation();
  const [, setHasSeenSafety] = useSetting(hasSeenSafetySetting);
  const nextLessonId = route.params?.nextLessonId;

  function openLesson(lessonId: string): void {
    setHasSeenSafety(true);
    navigation.replace('Lesson', { lessonId, autoplay: true });
  }

  const disclaimer = (
    <Text variant="small" color="textSecondary" align="center">
      {t('safety.disclaimer')}
    </Text>
  );

  // A parent who opens the page by choice may be in an emergency, so first aid comes first.
  if (!nextLessonId) {
    return (
      <Screen title={t('safety.title')} footer={<EmergencyCallButton />}>
        <FirstAid />
        <Text role="heading" variant="heading" style={styles.heading}>
          {t('safety.heading')}
        </Text>
        <Text color="textSecondary">{t('safety.introduction')}</Text>
        <SafetyRules />
        {disclaimer}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('safety.title')}
      footer={<Button icon={Check} label={t('safety.confirm')} onPress={() => openLesson(nextLessonId)} />}
    >
      <Image source={lessonCovers.safety} accessibilityLabel="" style={styles.cover} />
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t('safety.firstTimeHeading')}
        </Text>
        <Text color="textSecondary">{t('safety.introduction')}</Text>
      </Stack>
      <SafetyRules />
      <FirstAid action={<EmergencyCallButton />} />
      {disclaimer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2, borderRadius: radii.card },
  heading: { marginTop: spacing.md },
});
