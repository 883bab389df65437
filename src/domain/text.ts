/** Returns the length as the server counts it, in which an emoji is not 2 UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns "1 order" or "2 orders". */
export function pluralizeCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present, as in "Sunrise Tee · M". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Skips words such as "&" and emoji. A name in a script without case gives its first character. */
export function getInitials(name: string): string {
  const firstCharacters = name
    .trim()
    .split(/\s+/)
    .flatMap(word => Array.from(word).slice(0, 1));
  const letters = firstCharacters.filter(
    character => character.toLowerCase() !== character.toUpperCase(),
  );
  const initials =
    letters.length > 0 ? letters.slice(0, 2) : firstCharacters.slice(0, 1);
  return initials.join('').toUpperCase();
}

/** Returns whether `text` contains `searchText`, ignoring case and accents. */
export function matchesSearchText(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText));
}

function normalizeSearchText(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
