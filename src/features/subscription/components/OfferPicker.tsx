import { formatPrice } from '@domain/prices';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Notice, RadioCard, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { isConnectionError } from '@/services/backend/BackendError';
import { useServices } from '@/services/services';
import { showToast } from '@/services/toast';
import type { Offer } from '../offers';

interface OfferPickerProps {
  offers: Offer[];
  onPurchased: () => void;
}

export function OfferPicker({ offers, onPurchased }: OfferPickerProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const navigation = useAppNavigation();
  const [selectedOfferId, setSelectedOfferId] = useState<Offer['id']>('yearly');
  const selectedOffer = offers.find((offer) => offer.id === selectedOfferId) ?? offers[0];

  const purchaseMutation = useMutation({
    mutationFn: billing.buy,
    onSuccess: (outcome, product) => {
      if (outcome !== 'purchased') return;
      showToast(t(`subscription.purchased.${product.kind}`), 'success');
      onPurchased();
    },
    onError: (error) =>
      showToast(t(isConnectionError(error) ? 'errors.connection' : 'subscription.purchaseFailed'), 'error'),
  });

  if (!selectedOffer) return <Notice message={t('subscription.noOffers')} />;
  if (purchaseMutation.data === 'pending') {
    return (
      <Stack gap="md">
        <Notice
          tone="success"
          title={t('subscription.pendingTitle')}
          message={t('subscription.pendingMessage')}
        />
        <Button label={t('subscription.pendingAction')} onPress={() => navigation.goBack()} />
      </Stack>
    );
  }

  return (
    <Stack gap="md">
      <Stack role="radiogroup" aria-label={t('subscription.offersLabel')} gap="sm">
        {offers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            isSelected={offer === selectedOffer}
            onPress={() => setSelectedOfferId(offer.id)}
          />
        ))}
      </Stack>
      <Text variant="caption" color="textSecondary" align="center">
        {t(selectedOffer.id === 'course' ? 'subscription.courseNote' : 'subscription.renewalNote')}
      </Text>
      <Button
        label={t(`subscription.${selectedOffer.id}.action`, { price: formatPrice(selectedOffer.price) })}
        isLoading={purchaseMutation.isPending}
        onPress={() => purchaseMutation.mutate(selectedOffer.product)}
      />
    </Stack>
  );
}

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

function OfferCard({ offer, isSelected, onPress }: OfferCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <RadioCard
      title={offer.title}
      description={offer.description}
      badge={
        offer.savingPercent ? (
          <Badge tone="accent" label={t('subscription.saving', { percent: offer.savingPercent })} />
        ) : null
      }
      trailing={
        <Stack align="flex-end">
          <Text variant="heading">{formatPrice(offer.price)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`subscription.${offer.id}.period`)}
          </Text>
        </Stack>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
