import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Gives `{ size, readBytes }` for the file that the user picks, if any. */
export const pickFile = async () => {
  // Android's apps disagree on the type of a CSV file, so none is asked for.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return undefined;
  const file = new File(assets[0].uri);
  return { size: file.size, readBytes: () => file.bytes() };
};

/** Hands the text to the share sheet as a file. */
export const shareCsv = async (name, text) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
};
