import { thumbnailUrl, type Report } from "@baton/domain";
import type { PhotoData } from "../views/pdf/page-parts";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

// The whole page is held in memory and then mailed, so beyond this it gets the thumbnails.
const MOST_FULL_SIZE_PHOTOS = 40;

type Document = { name: string; reports: Report[]; html: (photos: PhotoData) => string };

/** Gives the function that shares a page as a PDF, with the photos of its reports. */
export function useSharePdf(): (document: Document) => Promise<void> {
  const { sharePdf } = useServices().device;
  const { api } = useWorkspace();

  return async ({ name, reports, html }) => {
    const urls = reports.flatMap(report => report.photoUrls);
    const photos: PhotoData = new Map();

    // The printer can't send our token, so the photos go into the page itself.
    for (const url of urls) {
      photos.set(
        url,
        await api.getJpeg(urls.length > MOST_FULL_SIZE_PHOTOS ? thumbnailUrl(url) : url),
      );
    }

    await sharePdf(html(photos), `${name.replace(/[^\p{L}\p{N}-]+/gu, "_")}.pdf`);
  };
}
