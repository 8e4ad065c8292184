import { BEAD_KEYS } from '@domain/beads';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  artworkColors,
  Bead,
  Button,
  Card,
  createThemedStyles,
  illustrations,
  radii,
  Row,
  sizes,
  spacing,
  Stack,
  Text,
  useTheme,
  Wave,
} from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { StatusBadge } from './StatusBadge';

const BEAD_SIZE = 30;

export function DiplomaCard({ name, certificateId }: { name: string; certificateId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Card padding="none">
      <View aria-hidden style={styles.artwork}>
        <LinearGradient colors={[colors.surface, colors.headerBackgroundEnd]} style={styles.sky}>
          <Wave width={sizes.maxContentWidth} depth={20} color="waveBack" crestWidth={56} offset={24} />
          <Image
            source={illustrations.home}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.otters}
          />
          <Wave width={sizes.maxContentWidth} depth={10} color="chainBackgroundStart" crestWidth={56} />
        </LinearGradient>
        <Row justify="space-evenly" style={styles.water}>
          <View style={styles.cord} />
          {BEAD_KEYS.map((beadKey) => (
            <Bead key={beadKey} beadKey={beadKey} state="earned" size={BEAD_SIZE} isOnWater />
          ))}
        </Row>
      </View>
      <Stack gap="lg" style={styles.content}>
        <Stack gap="sm" align="center">
          <StatusBadge status="passed" />
          <Text role="heading" variant="title" align="center">
            {t('finalTest.diploma.title', { name })}
          </Text>
          <Text color="textSecondary" align="center">
            {t('finalTest.diploma.message')}
          </Text>
        </Stack>
        <Button
          icon={Award}
          label={t('finalTest.diploma.open')}
          onPress={() => navigation.navigate('DocumentViewer', { downloadId: certificateId })}
        />
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  artwork: { overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  sky: { height: 132, alignItems: 'center', paddingTop: spacing.sm },
  otters: { width: 256, height: 135 },
  water: { height: 52, backgroundColor: colors.chainBackgroundStart },
  cord: { position: 'absolute', left: 0, right: 0, height: 3, backgroundColor: artworkColors.cord },
  content: { padding: spacing.xl },
}));
