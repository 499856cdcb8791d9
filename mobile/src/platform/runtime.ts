import { getRandomValues } from "expo-crypto";

// Hermes has no `crypto`, which ids and salts need.
globalThis.crypto ??= { getRandomValues } as Crypto;
