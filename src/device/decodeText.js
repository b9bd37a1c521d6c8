// eslint-disable-next-line import/named -- it does not follow this package's `export *`
import { TextDecoder } from "@kayahr/text-encoding/no-encodings";
import "@kayahr/text-encoding/encodings/utf-16be";
import "@kayahr/text-encoding/encodings/utf-16le";
import "@kayahr/text-encoding/encodings/windows-1252";

// A phone's own reads only UTF-8, and Node 20's misses the euro sign of Windows-1252.
globalThis.TextDecoder = TextDecoder;

/** The text in bytes of UTF-8, UTF-16, or Windows-1252 as Excel writes it. */
export { ensureString as decodeText } from "ensure-string";
