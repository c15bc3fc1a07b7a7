import { labelLayout } from "../labels";

test("a long name takes two lines at the smallest size, and a short one stays large", () => {
  expect(labelLayout(45, "word ".repeat(12))).toMatchObject({ lines: 2, fontSize: 6.5 });
  expect(labelLayout(45, "Run")).toMatchObject({ lines: 1, fontSize: 11 });
});
