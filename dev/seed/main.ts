// Usage: tsx dev/seed/main.ts [step...]
// Runs the named steps against the running stack, or by default every step that has not yet succeeded.
import '../emulatorEnvironment';

import { firestore } from '../../functions/src/shared/firestore';

/** In dependency order. Each module loads inside its step, so that a load error also names the step. */
const SEED_STEPS: Record<string, () => Promise<void>> = {
  content: async () => (await import('./content')).seedContent(),
  accounts: async () => (await import('./accounts')).seedAccounts(),
  passport: async () => (await import('./passport')).seedPassport(),
  coaching: async () => (await import('./coaching')).seedCoaching(),
  finalTests: async () => (await import('./finalTests')).seedFinalTests(),
  community: async () => (await import('./community')).seedCommunity(),
  pools: async () => (await import('./pools')).seedPools(),
  agenda: async () => (await import('./agenda')).seedAgenda(),
  workshops: async () => (await import('./workshops')).seedWorkshops(),
};

// The markers are stored with the data, so that they are kept and reset with it.
const completedSteps = firestore.collection('completedSeedSteps');

async function listPendingSteps(): Promise<string[]> {
  const completedNames = (await completedSteps.get()).docs.map((snapshot) => snapshot.id);
  return Object.keys(SEED_STEPS).filter((name) => !completedNames.includes(name));
}

async function runStep(name: string): Promise<void> {
  const seed = SEED_STEPS[name];
  if (!seed) throw new Error(`step must be one of ${Object.keys(SEED_STEPS).join(', ')}, received ${name}`);
  await seed();
  await completedSteps.doc(name).set({ completedAt: Date.now() });
  console.log(`Seeded ${name}`);
}

async function runSteps(requestedNames: string[]): Promise<void> {
  for (const name of requestedNames.length > 0 ? requestedNames : await listPendingSteps()) {
    try {
      await runStep(name);
    } catch (error) {
      console.error(`Seed step "${name}" failed:`, error);
      process.exitCode = 1;
    }
  }
}

void runSteps(process.argv.slice(2));
