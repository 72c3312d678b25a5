import { expect, test, type Page } from "@playwright/test";

const TAP_GAP_MS = 400;

export async function expectNoPageErrors({ page }: { page: Page }) {
  expect(await page.pageErrors()).toEqual([]);
}

/** Signs one of the demo's staff in, and gives what they can do on the page. */
export async function signInAs(page: Page, email: string) {
  const api = process.env.WALK_API;
  let lastTapAt = 0;

  async function tap(name: string | RegExp) {
    const [button, tab, radio] = (["button", "tab", "radio"] as const).map(role =>
      page.getByRole(role, { name, exact: true }),
    );

    // Any sooner, the app could take it for the second half of a double tap.
    await page.waitForTimeout(Math.max(0, lastTapAt + TAP_GAP_MS - Date.now()));
    await button.or(tab).or(radio).last().click();
    lastTapAt = Date.now();
  }

  const field = (name: string) => page.getByRole("textbox", { name }).last();
  const type = (name: string, text: string) => field(name).fill(text);

  const see = (text: string | RegExp) =>
    expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible();

  /** As a hardware scanner does it: keys and Enter, to whatever has the focus. */
  async function scan(...serials: string[]) {
    await expect(field("Type a serial")).toBeFocused();
    for (const serial of serials) await page.keyboard.type(`${serial}\n`);
  }

  async function typeCodeSentTo(address: string) {
    await field("Six-digit code").waitFor();

    const reply = await page.request.get(`${api}/dev/codes`, { params: { email: address } });
    await type("Six-digit code", (await reply.json()).code);
  }

  async function sign() {
    const pad = page.getByLabel(/^Signature pad/);

    await pad.hover({ position: { x: 40, y: 80 } });
    await page.mouse.down();
    await pad.hover({ position: { x: 120, y: 20 } });
    await pad.hover({ position: { x: 240, y: 90 } });
    await page.mouse.up();
  }

  /** `npm run screenshots` puts these in the docs. */
  async function picture(name: string) {
    const folder = process.env.SCREENSHOTS ?? test.info().outputDir;

    await page.waitForTimeout(500);
    await page.screenshot({
      path: `${folder}/${name}.png`,
      style: ".preview-drawer, .preview-camera * { display: none }",
    });
  }

  async function flip(position: string) {
    await tap("Preview controls");
    await tap(position);
    await tap("Preview controls");
  }

  await page.goto(`${process.env.WALK_PREVIEW}/?api=${api}`);
  await type("Work e-mail", email);
  await tap("Send code");
  await typeCodeSentTo(email);
  await see(/^(tasks? waiting|of \d+ done)$/);

  return { tap, type, see, scan, typeCodeSentTo, sign, picture, flip };
}
