import { configureGlobal } from 'fast-check';

configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 44818) });
