/** Makes every later API call of `page` stay pending, so that a scene can show a submitting form. */
export default function stallRequests(page) {
  return page.evaluate(() => {
    window.XMLHttpRequest.prototype.send = () => undefined;
  });
}
