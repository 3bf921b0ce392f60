import type { printer as PhonePrinter } from './printer';

let frame: HTMLIFrameElement | undefined;

export const printer: typeof PhonePrinter = {
  usualPaper: () => null,

  /** From a frame, so that the page is printed and not the app. */
  async print(makePage) {
    frame?.remove();
    const sheet = (frame = document.createElement('iframe'));
    Object.assign(sheet, { srcdoc: makePage((mm) => `${mm}mm`), inert: true });
    sheet.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise((resolve) => {
      sheet.addEventListener('load', resolve);
      document.body.append(sheet);
    });
    // The page may hold a label, which must not stay in the document once the lock has closed.
    sheet.contentWindow!.addEventListener('afterprint', () => setTimeout(() => sheet.remove()));
    sheet.contentWindow!.print();
  },
};
