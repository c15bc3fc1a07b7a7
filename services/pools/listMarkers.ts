// A dash or a number is only a marker where it cannot be part of the name, as in "-5 kg" or "1.5 km".
const BULLET = /[•◦▪▫■□●○‣⁃∙·☐☑☒✓✔✅⬜◆◇❖➢➤➔→►▶▸\uF0A7\uF0B7\uF0D8]\uFE0F?|o\t|[-–—](?!\d)|[*+>](?=\s|$)/;
const CHECKBOX = /\[[ xX✓]?\](?!\()/;
const NUMBER =
  /\(?\d{1,3}(?:\.\d{1,2})*(?:\)|[.、](?!\d)|\t)|\(?(?:[a-z]|[ivx]{2,4})[.)]\s|\(?[A-Z]\)\s|\d\uFE0F?\u20E3/;
const NUMBER_AND_DASH = /\d{1,3} ?[-–—:] /;
const TICK = /[☑☒✓✔✅]|\[x\]/i;
const TICK_AT_END = / [☑✓✔✅]\uFE0F?$/;

/** Markers that only the other lines can tell from a name: "E." in a list from "A.", but not in "E. coli". */
function countingMarkers(lines: readonly string[]): string[] {
  const initials = new Set(lines.map((line) => /^([A-Z]{1,2})\.\s/.exec(line)?.[1]));
  const alphabet = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
  const gap = alphabet.findIndex((letter) => !initials.has(letter));
  const letters = (gap < 0 ? alphabet : alphabet.slice(0, gap)).join("");
  const dashed = lines.filter((line) => line.slice(0, 6).search(NUMBER_AND_DASH) === 0);
  return [
    NUMBER_AND_DASH.source + (dashed.length > 1 ? "" : "(?!\\d)"),
    ...(letters.length > 1 ? [`[${letters}]\\.\\s`] : []),
    ...(initials.has("II") ? ["[IVX]{1,5}\\.\\s"] : []),
  ];
}

/** Returns a function that parts a line of this list from its bullet, number or checkbox. */
export function markerReader(lines: readonly string[]) {
  const kinds = [BULLET.source, CHECKBOX.source, NUMBER.source, ...countingMarkers(lines)];
  const markers = new RegExp(`^(?:(?:${kinds.join("|")})\\s*){1,4}`);
  return (line: string) => {
    const marker = markers.exec(line)?.[0] ?? "";
    return {
      text: line.slice(marker.length).replace(TICK_AT_END, ""),
      isMarked: marker !== "",
      isTicked: TICK.test(marker) || TICK_AT_END.test(line),
    };
  };
}
