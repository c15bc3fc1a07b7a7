import { audit } from "./audit.mjs";
import { test } from "./fixtures.mjs";
import { browserTour, sample, tours } from "./tours.mjs";

const LOOKS = {
  light: {},
  dark: { colorScheme: "dark" },
  "at 320×568 with 200% text and 60-character names": { viewport: { width: 320, height: 568 }, textScale: 2 },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);
    for (const [name, tour] of Object.entries({ ...tours, browser: browserTour })) {
      const tag = name in tours ? "@stand-in" : [];
      test(`${name}: no axe violation, and no clipped text`, { tag }, ({ app }) =>
        tour(app, (scene) => audit(app, scene), sample({ long: !!options.textScale })),
      );
    }
  });
}
