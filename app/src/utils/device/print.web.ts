let frame: HTMLIFrameElement | undefined;

/** expo-print would print the app itself here, so the page goes into a frame of its own, where no script runs. */
export async function printPage(html: string): Promise<void> {
  forgetPrinted();
  const own = (frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true }));
  own.setAttribute('sandbox', 'allow-same-origin allow-modals');
  own.setAttribute('aria-hidden', 'true');
  // Not `display: none`, which some browsers print as a blank page.
  own.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((loaded) => {
    // Until its load event is over, a browser would put the printing off.
    own.onload = () => setTimeout(loaded);
    document.body.append(own);
  });
  // Chromium names the PDF after the outer page.
  const { title } = document;
  document.title = own.contentDocument?.title ?? title;
  own.contentWindow?.print();
  document.title = title;
}

export const sharePdf = null;

/** A phone's browser still reads the frame after `print` has returned, so it cannot be removed any sooner. */
export function forgetPrinted(): void {
  frame?.remove();
}
