import fc from "fast-check";

// Property tests give the same inputs on every run. SEED tries others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 4870) });
