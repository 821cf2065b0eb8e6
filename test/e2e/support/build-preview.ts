import { type FullConfig, request } from '@playwright/test';

/** Requests the bundle once, so that its first build does not count against a test's timeout. */
export default async function buildPreview(config: FullConfig) {
  const context = await request.newContext({
    baseURL: config.projects[0]!.use.baseURL!,
    timeout: 0,
  });
  const html = await (await context.get('/')).text();
  const bundleUrl = /<script src="([^"]+)"/.exec(html)![1]!.replaceAll('&amp;', '&');
  const response = await context.get(bundleUrl);
  if (!response.ok()) throw new Error(`preview bundle failed: ${await response.text()}`);
}
