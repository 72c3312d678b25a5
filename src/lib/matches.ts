function plain(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .toUpperCase();
}

/** Whether `text` holds every word of `search`, whatever their case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  return plain(search)
    .split(/\s+/)
    .every(word => plain(text).includes(word));
}
