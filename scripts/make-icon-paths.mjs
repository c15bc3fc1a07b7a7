// Draws the emoji of constants/activityIcons.json as paths from Fluent Emoji High Contrast.
import fs from "node:fs";
import { createRequire } from "node:module";
import { optimize } from "svgo";

const { chars, icons } = createRequire(import.meta.url)("@iconify-json/fluent-emoji-high-contrast");

const keywords = JSON.parse(fs.readFileSync("constants/activityIcons.json", "utf8"));
const codeOf = (emoji) => [...emoji].map((char) => char.codePointAt(0).toString(16)).join("-");

function pathsOf(emoji) {
  const name = chars[codeOf(emoji)] ?? chars[codeOf(emoji.replace("\uFE0F", ""))];
  if (!name) throw new Error(`The set has no drawing of ${emoji}`);
  // The set clips some drawings to their own frame, which changes nothing.
  const body = icons.icons[name].body.replace(/<defs>.*<\/defs>/, "");
  // A tenth of a unit on a 32-unit grid is finer than a phone shows, and halves the size.
  const { data } = optimize(`<svg>${body}</svg>`, {
    floatPrecision: 1,
    plugins: [{ name: "convertPathData", params: { noSpaceAfterFlags: false } }],
  });
  if (/<(?!\/|svg|g|path)/.test(data)) throw new Error(`${name} is more than plain paths`);
  const groupIsEvenOdd = /<g[^>]*fill-rule="evenodd"/.test(data);
  return [...data.matchAll(/<path[^>]*>/g)].map(([tag]) => ({
    d: tag.match(/ d="([^"]+)"/)[1],
    ...((groupIsEvenOdd || tag.includes('fill-rule="evenodd"')) && { evenOdd: true }),
  }));
}

const paths = Object.keys(keywords).map((emoji) => [emoji, pathsOf(emoji)]);
fs.writeFileSync("components/art/iconPaths.json", JSON.stringify(Object.fromEntries(paths)));
