import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii, spacing, useIsLargeText, type Tone } from '../tokens';
import { Badge } from './Badge';
import { Card } from './Card';
import { IconTile } from './IconTile';

const IsInsideSectionContext = createContext(false);

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
  /** Secondary text on the right, or below the title with large text. */
  value?: string;
  /** Text of an accent badge, positioned like `value`. */
  badge?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  badge,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isInsideSection = useContext(IsInsideSectionContext);
  const isLargeText = useIsLargeText();

  const accessories = (
    <>
      {value ? (
        <Text
          variant="small"
          color="textSecondary"
          align={isLargeText ? 'left' : 'right'}
          numberOfLines={2}
          style={!isLargeText && styles.value}
        >
          {value}
        </Text>
      ) : null}
      {badge ? <Badge label={badge} tone="accent" /> : null}
    </>
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={[styles.body, isInsideSection && styles.dividedBody]}>
        <View style={styles.titles}>
          <Text variant="subheading" color={tone === 'error' ? 'error' : 'textPrimary'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {isLargeText && accessories}
        </View>
        {!isLargeText && accessories}
        {trailing ?? (onPress && <Icon icon={ChevronRight} color="textSecondary" size={20} />)}
      </View>
    </>
  );

  return onPress ? (
    <Pressable onPress={onPress} style={styles.row}>
      {content}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** Groups ListRows in a card. Each row draws its top divider, and the card clips the first one. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  const styles = useStyles();

  return (
    <Stack gap="sm">
      {title ? (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.sectionTitle}>
          {title}
        </Text>
      ) : null}
      <Card padding="none" radius="row">
        <View style={styles.clip}>
          <View style={styles.rows}>
            <IsInsideSectionContext value>{children}</IsInsideSectionContext>
          </View>
        </View>
      </Card>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14 },
  body: {
    flex: 1,
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dividedBody: { borderTopWidth: 1, borderTopColor: colors.border },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '45%', flexShrink: 1 },
  sectionTitle: { marginTop: spacing.sm, paddingHorizontal: spacing.md },
  clip: { marginVertical: 2, overflow: 'hidden', borderRadius: radii.iconTile },
  rows: { marginTop: -1 },
}));
