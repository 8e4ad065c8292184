import type { Course } from '@domain/catalog';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView, SkeletonList } from '@/design-system';
import { useServices } from '@/services/services';
import { buildOffers } from '../offers';
import { OfferPicker } from './OfferPicker';

interface OfferSectionProps {
  lockedCourse: Course | undefined;
  onPurchased: () => void;
}

export function OfferSection({ lockedCourse, onPurchased }: OfferSectionProps): ReactElement {
  const { billing } = useServices();
  const tiersQuery = useQuery({ queryKey: ['billing', 'tiers'], queryFn: () => billing.getTiers() });

  return (
    <QueryView query={tiersQuery} skeleton={<SkeletonList rowCount={3} rowHeight={72} />}>
      {(tiers) => <OfferPicker offers={buildOffers(tiers, lockedCourse)} onPurchased={onPurchased} />}
    </QueryView>
  );
}
