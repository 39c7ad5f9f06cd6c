import type { ComponentChildren } from 'preact';

// Only web addresses, and none with a name before its host, which could pass for another site. Punctuation
// at the end belongs to the sentence.
const WEB_ADDRESS = /(\bhttps?:\/\/[\w.:-]+(?:[/?#][^\s<>"]*)?(?<![.,:;!?)'’”])(?![\w.:-]*@))/i;

/** Text in which each web address is a link that shows where it leads. */
export function linkedText(text: string, style?: { color: string }): ComponentChildren {
  return text.split(WEB_ADDRESS).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} style={style}>
        {part}
      </a>
    ),
  );
}
