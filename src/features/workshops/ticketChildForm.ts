import { getAgeInMonths, type Child } from '@domain/children';
import { ticketChildSchema, type TicketChild, type Workshop } from '@domain/workshops';
import * as z from 'zod';

const ageFieldsSchema = z
  .object({ years: z.string().trim(), months: z.string().trim() })
  .refine(({ years, months }) => /^\d+$/.test(years + months), 'ageInvalid')
  .transform(({ years, months }) => Number(years) * 12 + Number(months))
  .pipe(ticketChildSchema.shape.ageMonths);

/** The server's schema, with the age entered as text in years and months. */
export const ticketChildFormSchema = ticketChildSchema.extend({
  ageMonths: ageFieldsSchema,
  swimLevel: z.string().pipe(ticketChildSchema.shape.swimLevel),
});

export type TicketChildFields = z.input<typeof ticketChildFormSchema>;

function getAgeFields(ageMonths: number | null): TicketChildFields['ageMonths'] {
  if (ageMonths === null) return { years: '', months: '' };
  return { years: String(Math.floor(ageMonths / 12)), months: String(ageMonths % 12) };
}

export function getSavedFields(child: TicketChild): TicketChildFields {
  return { ...child, ageMonths: getAgeFields(child.ageMonths) };
}

/** Fills in the name, and the age that the child will have at the workshop. */
export function getPrefilledFields(child: Child, workshop: Workshop): TicketChildFields {
  const ageMonths = child.birthDate ? getAgeInMonths(child.birthDate, new Date(workshop.startsAt)) : null;
  return { childId: child.id, name: child.name, ageMonths: getAgeFields(ageMonths), swimLevel: '' };
}
