import type { Question } from '@domain/ask';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, Icon, Pressable, radii, spacing, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';

/** Opens Coaching with the question already typed. */
export function CoachingLink({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Coaching', { draftText: question.text })}
      style={styles.link}
    >
      <Icon icon={MessagesSquare} color="primary" />
      <Text variant="label" color="primary" style={styles.label}>
        {t(question.kind === 'emergency' ? 'ask.notAnEmergency' : 'ask.askCoach')}
      </Text>
      <Icon icon={ChevronRight} color="primary" size={20} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.primaryContainer,
  },
  label: { flex: 1 },
}));
