/** Joins the parts that are present: "Park · Mill Lane · 0.2 mi". */
export function joinFacts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const firstLetters = name.match(/(?:^|\s)[\p{L}\p{N}]/gu) ?? [];
  return firstLetters
    .slice(0, 2)
    .map(letter => letter.trim().toUpperCase())
    .join('');
}
