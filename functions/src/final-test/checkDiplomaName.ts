import { diplomaNameSchema, type CheckDiplomaNameResponse } from '@domain/finalTest';
import { defineMemberCallable } from '../shared/defineCallable';
import { loadDiplomaModule } from './loadDiplomaModule';

/** Lets the app ask for another spelling before it uploads the clips. */
export const checkDiplomaName = defineMemberCallable(
  diplomaNameSchema,
  async ({ diplomaName }): Promise<CheckDiplomaNameResponse> => {
    const { findUnsupportedCharacters } = await loadDiplomaModule();
    return { unsupportedCharacters: findUnsupportedCharacters(diplomaName) };
  },
);
