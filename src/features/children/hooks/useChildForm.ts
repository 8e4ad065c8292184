import { childDetailsSchema, type ChildDetails } from '@domain/children';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

const NEW_CHILD_DETAILS: ChildDetails = { name: '', birthDate: null, environment: 'bath' };

export function useChildForm({
  name,
  birthDate,
  environment,
} = NEW_CHILD_DETAILS): UseFormReturn<ChildDetails> {
  return useForm({
    resolver: zodResolver(childDetailsSchema),
    defaultValues: { name, birthDate, environment },
  });
}
