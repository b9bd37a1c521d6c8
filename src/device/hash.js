import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

// A browser's own digest exists only over HTTPS.
export const hash = (text) => bytesToHex(sha256(utf8ToBytes(text)));
