/** The PDF libraries and fonts load on first use, since all functions share one bundle and its cold start. */
export function loadDiplomaModule(): Promise<typeof import('./diploma')> {
  return import('./diploma');
}
