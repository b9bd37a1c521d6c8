import { getDocumentAsync } from "expo-document-picker";

// Safari cancels a download whose address is revoked at once.
const DOWNLOAD_MS = 60_000;

export const pickFile = async () => {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return undefined;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return {
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
};

export const shareCsv = async (name, text) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
};
