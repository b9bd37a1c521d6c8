import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// A browser has randomUUID only over HTTPS, and Hermes has no random bytes of its own.
export const newId = () => v4({ random: getRandomBytes(16) });
