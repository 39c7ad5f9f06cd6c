/** Taps a button, and gives the text and title of the page that the browser then starts to print. */
export async function printedBy(user, name) {
  await user.page.evaluate(() => {
    window.printed = undefined;
    const watch = ({ target: { contentWindow, contentDocument } }) =>
      contentWindow?.addEventListener('beforeprint', () => {
        window.printed = { title: document.title, text: contentDocument.body.innerText };
      });
    document.addEventListener('load', watch, true);
  });
  await user.tap(name);
  return (await user.page.waitForFunction(() => window.printed)).jsonValue();
}
