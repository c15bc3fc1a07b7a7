import fc from "fast-check";
import { labelLayout, readsAcross } from "../labels";

test("a long name takes two lines at the smallest size, and a short one stays large", () => {
  expect(labelLayout(45, "word ".repeat(12)).name).toMatchObject({ lines: 2, fontSize: 6.5 });
  expect(labelLayout(45, "Run").name).toMatchObject({ lines: 1, fontSize: 13 });
});

test("with 2 activities the names are large", () => {
  const sizes = ["Guitar", "Meditation", "Water the plants"].map(
    (name) => labelLayout(180, name).name.fontSize,
  );
  expect(sizes).toEqual([21, 21, expect.closeTo(13.2)]);
});

test("with 27, a name that fits stays, and one that would be a stub gives way to a larger icon", () => {
  const [short, long] = ["Guitar", "Answer the oldest letter"].map((name) => labelLayout(360 / 27, name));
  expect(short.name).toMatchObject({ lines: 1 });
  expect(long.name).toBeUndefined();
  expect(long.icon.size).toBeGreaterThan(short.icon.size * 1.25);
});

test("the icon shrinks before a name is cut", () => {
  expect(labelLayout(45, "Photography")).toMatchObject({ icon: { size: 11 }, name: { width: 41 } });
});

test("a name stays inside its segment, clear of the hub, the rim and the icon", () => {
  const names = fc.oneof(
    fc.lorem({ maxCount: 7 }),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 30 }),
  );
  const check = (degrees, text) => {
    const { icon, name } = labelLayout(degrees, text);
    if (!name) return void expect(degrees).toBeLessThan(26);
    const inkHeight = name.fontSize * (name.lines - 0.15);
    const [outward, sideways] = readsAcross(degrees) ? [inkHeight, name.width] : [name.width, inkHeight];
    const [inner, outer] = [name.radius - outward / 2, name.radius + outward / 2];
    expect(name.fontSize).toBeGreaterThanOrEqual(6.5);
    expect(inner).toBeGreaterThan(29);
    expect(outer).toBeLessThan(icon.radius - icon.size / 2);
    expect(Math.hypot(outer, sideways / 2)).toBeLessThan(87);
    expect((Math.atan2(sideways / 2, inner) * 360) / Math.PI).toBeLessThan(degrees);
  };
  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: 7, max: 40 }), fc.integer({ min: 7, max: 360 })), names, check),
    { seed: 1, numRuns: 500 },
  );
});
