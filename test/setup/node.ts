import '../../dev/emulatorEnvironment';
import fc from 'fast-check';

// A fixed seed makes every property-based test repeatable. PROPERTY_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270110) });
