import { POOL_CATALOG_ID } from '@domain/pools';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, Stack, Text } from '@/design-system';
import { useDocument } from '@/services/store';
import { bundledCredits, poolCatalogCollection } from '../poolCatalog';

function CreditList({ title, credits }: { title: string; credits: string[] }): ReactElement {
  return (
    <Card radius="row" gap="sm">
      <Text role="heading" variant="overline" color="primary">
        {title}
      </Text>
      {credits.map((credit) => (
        <Text key={credit} variant="small">
          {credit}
        </Text>
      ))}
    </Card>
  );
}

export function DataSources(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const importedCredits = useDocument(poolCatalogCollection, POOL_CATALOG_ID)?.credits ?? [];

  return (
    <Stack align="center">
      <Text variant="small" color="textSecondary" align="center">
        {t('pools.checkBeforeVisit')}
      </Text>
      <Button variant="plain" label={t('pools.sources')} onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} title={t('pools.sources')} onClose={() => setIsSheetVisible(false)}>
        <CreditList
          title={t('pools.poolSources')}
          credits={[...new Set([...importedCredits, ...bundledCredits])]}
        />
        <CreditList title={t('pools.townSources')} credits={[t('pools.townCredit')]} />
      </Sheet>
    </Stack>
  );
}
