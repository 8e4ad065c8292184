import { assessTestRequestSchema } from '@domain/finalTest';
import { OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { defineStaffCallable } from '../shared/defineCallable';
import { recordAssessment } from './recordAssessment';

export const assessTest = defineStaffCallable(
  assessTestRequestSchema,
  (request, { profile }) => recordAssessment(request, profile.displayName),
  { ...OBJECT_STORAGE_OPTIONS, memory: '512MiB' },
);
