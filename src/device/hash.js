import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

export const hash = (text) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
