import { exportPreview, servePreview } from '../support/preview';

/** The gallery needs the preview and no server. Returns the teardown. */
export default async function startPreview(): Promise<(() => void) | undefined> {
  if (process.env.E2E_PREVIEW_URL) return;
  await exportPreview();
  const preview = await servePreview();
  process.env.E2E_PREVIEW_URL = preview.url;
  return preview.stop;
}
