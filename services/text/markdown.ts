import { Lexer, type MarkedToken, type Token } from "marked";

// Most lines hold no markup, and need not load the lexer. It is slow on very long ones.
const LONGEST_MARKED_UP = 1000;
const tokensOf = (line: string): Token[] =>
  line.length <= LONGEST_MARKED_UP && /[*_`~[]/.test(line)
    ? Lexer.lexInline(line.replace(/\[\[(?:[^[\]|]*\|)?([^[\]]+)\]\]/g, "$1"))
    : [{ type: "text", raw: line, text: line }];

function wordsOf(tokens: Token[]): string {
  const parts = (tokens as MarkedToken[]).map((token, at) => {
    switch (token.type) {
      case "em":
      case "strong": {
        // As in "2*3*4" and "__init__.py".
        const isInWord =
          /\w$/.test(tokens[at - 1]?.raw ?? "") || /^\.?[a-z\d]/i.test(tokens[at + 1]?.raw ?? "");
        return isInWord ? token.raw : wordsOf(token.tokens);
      }
      case "link":
        return token.raw.startsWith("[") ? wordsOf(token.tokens) : token.raw;
      case "del":
        // One tilde means "about".
        if (!token.raw.startsWith("~~")) return token.raw;
        return at === 0 ? wordsOf(token.tokens) : "";
      case "codespan":
      case "escape":
      case "image":
        return token.text;
      default:
        return token.raw;
    }
  });
  return parts.join("");
}

/** A line without its emphasis, code marks, link addresses, and words struck out along the way. */
export const withoutMarkup = (line: string): string => wordsOf(tokensOf(line));

export const startsStruckOut = (line: string): boolean =>
  line.startsWith("~~") && tokensOf(line)[0]?.type === "del";

export const isAllBold = (line: string): boolean => tokensOf(line).every(({ type }) => type === "strong");

/** `underline` is the next line, where that could make this one a heading. */
export const isMarkdownHeading = (line: string, underline = ""): boolean =>
  line.length <= LONGEST_MARKED_UP &&
  (line.startsWith("#") || /^(?:===|---)/.test(underline)) &&
  Lexer.lex(`${line}\n${underline.slice(0, LONGEST_MARKED_UP)}`)[0]?.type === "heading";
