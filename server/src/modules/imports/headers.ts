import {REPEATABLE_FIELDS, type ImportField, type ImportKind} from '../../domain/imports.ts';
import {LIMITS} from '../../domain/limits.ts';
import {normalizeSearchText} from '../../domain/search.ts';
import type {Cell} from './files/sheet.ts';

export type ColumnFields = (ImportField | null)[];

const TITLE_REPLACEMENTS: [RegExp, string][] = [
  [/#/g, ' number '],
  [/\(\s*[$€£]\s*\)/g, ' '],
  [/^\$/, 'price '],
  [/²/g, '2'],
  [/[^a-z0-9]+/g, ' '],
  [/\b((sq|square) ?(ft|feet|foot)|ft2|s f)\b/g, 'sf'],
  [/\b((sq|square) ?(yds?|yards?)|yd2)\b/g, 'sy'],
  [/\b(ctns?|cartons?|bxs?|boxes|cases?)\b/g, 'box'],
  [/\b(no|num|nbr)\b/g, 'number'],
  [/\bquantity\b/g, 'qty'],
  [/\b(per|usd|cad|variant)\b/g, ' '],
  [/ +/g, ' '],
];

const PRICE = '((retail|regular|selling|sales|sell|list|unit|net|dealer|your) )?price|retail|msrp';
const COST = '((unit|net|dealer|your|our|purchase) )?cost';

/** In order of precedence: a field takes the first column that matches its earliest pattern. */
const TITLE_PATTERNS: Record<ImportKind, [ImportField, string][]> = {
  products: [
    ['sku', 'sku( number| code)?'],
    ['sku', '(item|product|part|stock|article|catalog|style|model) (number|code)|item id|code'],
    ['name', '((product|item|product service) )?name|title'],
    ['name', '((sku|item|product) )?desc(ription)?|product|style( name)?'],
    ['variant', 'option ?\\d value'],
    ['pricePerSqft', `(${PRICE}) sf|sf (${PRICE})`],
    ['pricePerSqyd', `(${PRICE}) sy|sy (${PRICE})`],
    ['pricePerBox', `(${PRICE}) box|box (${PRICE})`],
    ['price', '(retail|selling|sales|sell) price|retail'],
    ['price', 'price( unit| each| ea)?'],
    ['price', `${PRICE}|rate`],
    ['costPerSqft', `(${COST}) sf|sf (${COST})`],
    ['costPerSqyd', `(${COST}) sy|sy (${COST})`],
    ['costPerBox', `(${COST}) box|box (${COST})`],
    ['cost', `(${COST})( item| unit| each| price)?|wholesale( price)?|purchase price`],
    ['unit', 'units?|uom|u m|um|unit of measure|sold by'],
    ['coveragePerBox', '(box )?coverage( box)?( sf)?|coverage sf box|sf box|box sf'],
    ['rollWidth', 'roll width( ft| feet)?'],
    ['openingBoxes', 'box (on hand|in stock)|(qty|stock|on hand) in box'],
    ['openingStock', '(opening |in )?stock( qty)?|((qty|sf) )?on hand( qty)?|(inventory )?qty|inventory'],
    ['manufacturer', 'manufacturer( name)?|mfr|mfg|brand|mill'],
    ['manufacturer', 'vendor|supplier'],
    ['collection', 'collection|series|product line'],
    ['category', 'category'],
    ['category', '(product )?type|product category|department'],
    ['barcode', 'bar ?code|upc( code)?|ean|gtin'],
    ['kind', 'kind'],
    ['taxable', 'taxable'],
    ['archived', 'archived|discontinued'],
    ['externalId', 'external id'],
    ['handle', 'handle'],
    ['spec', 'spec .+|material|width|length|thickness|wear layer|size|finish|species|colou?r( name)?'],
    ['sku', 'item'],
  ],
  customers: [
    ['name', '((full|customer|client|contact|display) )?name|customer( full name)?|client|contact'],
    ['firstName', 'first( name)?|firstname|given name'],
    ['lastName', 'last( name)?|lastname|surname|family name'],
    ['company', '(company|business|organization)( name)?'],
    ['email', '((main|primary) )?e ?mail( address)?( 1)?'],
    ['phone', '((main|primary) )?(phone|telephone|tel)( numbers?)?( 1)?'],
    ['phone', '(mobile|cell|home|work)( phone)?( number)?'],
    ['street', '((billing|mailing|home|default address) )?(street( address)?|address)( line)? ?\\d?'],
    ['city', '((billing|mailing|home|default address) )?(city|town)'],
    ['state', '((billing|mailing|home|default address) )?(state|province|state province)( code)?'],
    ['postalCode', '((billing|mailing|home|default address) )?(zip|post|postal|zip postal) ?(code)?'],
    ['notes', 'notes?|memo|comments?'],
    ['taxExempt', 'tax exempt'],
  ],
};

function compilePatterns(kind: ImportKind): [ImportField, RegExp][] {
  return TITLE_PATTERNS[kind].map(([field, pattern]) => [field, new RegExp(`^(${pattern})$`)]);
}

const TITLE_MATCHERS = {products: compilePatterns('products'), customers: compilePatterns('customers')};

/** Reduces the spellings of a title to one: "SQ.FT / CTN" and "sqFtPerBox" both become "sf box". */
function normalizeTitle(title: Cell): string {
  const words = normalizeSearchText(
    String(title)
      .slice(0, LIMITS.nameLength)
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2'),
  );
  return TITLE_REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), words).trim();
}

/** Prefixes each title with the packaging level that spans it in the row above, such as CARTON or PALLET. */
export function buildColumnTitles(headerCells: readonly Cell[], cellsAbove: readonly Cell[]): string[] {
  let groupTitle: Cell = '';
  return headerCells.map((cell, index) => {
    groupTitle = cellsAbove[index] || groupTitle;
    return /^(box|pallet)$/.test(normalizeTitle(groupTitle)) ? `${groupTitle} ${cell}` : String(cell);
  });
}

function matchTitles(kind: ImportKind, titles: readonly string[]): ColumnFields {
  const columnFields: ColumnFields = titles.map(() => null);
  for (const [field, matcher] of TITLE_MATCHERS[kind]) {
    titles.forEach((title, index) => {
      const isFieldFree = REPEATABLE_FIELDS.includes(field) || !columnFields.includes(field);
      if (columnFields[index] === null && isFieldFree && matcher.test(title)) {
        columnFields[index] = field;
      }
    });
  }
  return columnFields;
}

export function proposeColumnFields(kind: ImportKind, columnTitles: readonly Cell[]): ColumnFields {
  const titles = columnTitles.map(normalizeTitle);
  const columnFields = matchTitles(kind, titles);
  // A carpet is named by its style and color together.
  const isNamedByStyle = titles[columnFields.indexOf('name')]?.startsWith('style');
  return columnFields.map((field, index) =>
    isNamedByStyle && /^colou?r/.test(titles[index] ?? '') ? 'variant' : field,
  );
}

export function countRecognizedTitles(kind: ImportKind, cells: readonly Cell[]): number {
  return proposeColumnFields(kind, cells).filter(field => field !== null).length;
}
