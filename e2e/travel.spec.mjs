import { audit } from "./audit.mjs";
import { expect, test } from "./fixtures.mjs";

test.use({ viewport: { width: 320, height: 568 }, textScale: 2 });

test("a time zone that Date has not taken up is told, and Restart reloads the app", async ({ app, page }) => {
  await app.button("Pull the lever").waitFor();
  // The zone is first read a moment after the first frame.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
  await page.evaluate(() => {
    const options = { ...new Intl.DateTimeFormat().resolvedOptions(), timeZone: "Asia/Tokyo" };
    Intl.DateTimeFormat.prototype.resolvedOptions = () => options;
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await expect(page.getByRole("alert")).toContainText("New time zone");
  await audit(app, "travel");
  await Promise.all([page.waitForEvent("load"), app.press("Restart")]);
  await expect(app.button("Pull the lever")).toBeVisible();
});
