import { text } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import findChromium from '../findChromium.mjs';

/** Serves `POST /preview/pdf`, which renders the request's HTML as an A4 PDF in Chromium. */
export default function createPdfPlugin() {
  let browserPromise;

  async function renderPdf(html) {
    // Vite handles the signals; Chromium exits when its pipe to this process closes.
    browserPromise ??= chromium.launch({
      executablePath: findChromium(),
      handleSIGINT: false,
      handleSIGTERM: false,
      handleSIGHUP: false,
    });
    const browser = await browserPromise;
    // Documents are self-contained, since a phone generates them offline too.
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    try {
      await page.setContent(html);
      return await page.pdf({ format: 'A4', printBackground: true });
    } finally {
      await page.close();
    }
  }

  function registerMiddleware(server) {
    server.middlewares.use('/preview/pdf', async (request, response, next) => {
      try {
        const pdf = await renderPdf(await text(request));
        response.setHeader('Content-Type', 'application/pdf').end(pdf);
      } catch (error) {
        next(error);
      }
    });
    server.httpServer.on('close', () => browserPromise?.then(browser => browser.close()));
  }

  return {
    name: 'preview-pdf',
    configureServer: registerMiddleware,
    configurePreviewServer: registerMiddleware,
  };
}
