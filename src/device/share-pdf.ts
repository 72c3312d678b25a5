import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { folders } from "./folders";

// A4, in points. Only iOS reads these margins; Android takes them from the page's CSS.
const PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export async function sharePdf(html: string, fileName: string): Promise<void> {
  const printed = await printToFileAsync({ html, ...PAGE });

  // The recipient sees the file's name, and the printed file has a random one.
  const report = new File(folders.reports, fileName);

  folders.reports.create({ idempotent: true });
  await new File(printed.uri).move(report, { overwrite: true });

  // The file stays until sign-out: on Android the other app may read it after this returns.
  await shareAsync(report.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
