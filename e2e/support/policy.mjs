/** Resolves to a list that grows by whatever the content security policy refuses, in the page or in a frame. */
export async function watchPolicy(page) {
  const refused = [];
  await page.exposeFunction('reportRefusal', (text) => refused.push(text));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      window.reportRefusal(`${effectiveDirective} refused ${blockedURI}`),
    ),
  );
  return refused;
}
