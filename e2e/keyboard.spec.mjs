import { expect, test } from "./fixtures.mjs";

test("a sheet works by keyboard, holds the focus, and gives it back", async ({ app, page }) => {
  await app.button("Customize wheel").press("Enter");
  // Just after a start, the sheet's code may still be on its way.
  await page.getByRole("dialog").waitFor({ state: "attached" });
  await app.settle();
  for (const key of [...Array(14).fill("Tab"), ...Array(14).fill("Shift+Tab")]) {
    await page.keyboard.press(key);
    await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
  }
  await app.toggle("Sound").press("Space");
  await app.radio("Equal").press("Enter");
  await expect(app.toggle("Sound")).not.toBeChecked();
  await expect(app.radio("Equal")).toBeChecked();
  await page.keyboard.press("Escape");
  await expect(app.button("Customize wheel")).toBeFocused();
});

test("the keyboard never lands on a screen that is out of sight", async ({ app, page }) => {
  for (const tab of ["Week", "Stats", "Activities"]) await app.tab(tab);
  await app.press("Add activity");
  for (let step = 0; step < 40; step++) {
    await page.keyboard.press("Tab");
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0, { timeout: 500 });
  }
});
