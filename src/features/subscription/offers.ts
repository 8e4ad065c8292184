import type { Course, Price, Tier } from '@domain/catalog';
import { formatPrice, getPricePerMonth, getYearlySavingPercent } from '@domain/prices';
import { t } from 'i18next';
import type { Product } from '@/services/billing/billing';

/** A product with the text that presents it. */
export interface Offer {
  id: Tier['id'] | 'course';
  product: Product;
  price: Price;
  title: string;
  description: string;
  savingPercent?: number;
}

function buildYearlyOffer({ price }: Tier, monthlyTier: Tier | undefined): Offer {
  return {
    id: 'yearly',
    product: { kind: 'subscription', tierId: 'yearly' },
    price,
    title: t('subscription.yearly.title'),
    description: t('subscription.pricePerMonth', { price: formatPrice(getPricePerMonth(price)) }),
    savingPercent: monthlyTier && getYearlySavingPercent(price, monthlyTier.price),
  };
}

function buildMonthlyOffer({ price }: Tier): Offer {
  return {
    id: 'monthly',
    product: { kind: 'subscription', tierId: 'monthly' },
    price,
    title: t('subscription.monthly.title'),
    description: t('subscription.cancelAnyTime'),
  };
}

function buildCourseOffer(course: Course, price: Price): Offer {
  return {
    id: 'course',
    product: { kind: 'course', courseId: course.id },
    price,
    title: course.title,
    description: t('subscription.course.description'),
  };
}

/** Lists the tiers, followed by `lockedCourse` if it is sold on its own. */
export function buildOffers(tiers: Tier[], lockedCourse: Course | undefined): Offer[] {
  const yearlyTier = tiers.find((tier) => tier.id === 'yearly');
  const monthlyTier = tiers.find((tier) => tier.id === 'monthly');
  const offers: Offer[] = [];
  if (yearlyTier) offers.push(buildYearlyOffer(yearlyTier, monthlyTier));
  if (monthlyTier) offers.push(buildMonthlyOffer(monthlyTier));
  if (lockedCourse?.price) offers.push(buildCourseOffer(lockedCourse, lockedCourse.price));
  return offers;
}
