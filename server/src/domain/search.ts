/** Lowercases `text` and removes accents, so that "ines" finds "Inès". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every(term => searchText.includes(term));
}

export function buildProductSearchText(product: {
  name: string;
  manufacturer: string;
  sku: string;
  barcode: string | null;
}): string {
  return normalizeSearchText(`${product.name} ${product.manufacturer} ${product.sku} ${product.barcode ?? ''}`);
}
