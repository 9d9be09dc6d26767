import i18next from 'i18next';
import * as yup from 'yup';
import {LIMITS} from '../../../server/src/domain/limits';
import type {ProductFields} from '../../features/catalog/commands';
import type {Product} from '../../services/api.generated';
import {createDecimalSchema, createRequiredTextSchema, createTextSchema, parseDecimal} from '../../utils/validation';

export const SPEC_KEYS = ['material', 'width', 'thickness', 'wearLayer', 'color'] as const;
export const SALE_FORMS = ['box', 'roll', 'area', 'unit'] as const;

export function createProductSchema(otherProducts: readonly Product[]) {
  const createSizeSchema = (saleForm: string) =>
    createTextSchema().when(['kind', 'saleForm'], ([kind, selectedForm], schema) =>
      kind === 'goods' && selectedForm === saleForm ? createDecimalSchema({max: LIMITS.maxQty}) : schema,
    );
  return yup.object({
    kind: yup.string<Product['kind']>().defined(),
    saleForm: yup.string<(typeof SALE_FORMS)[number]>().defined(),
    name: createRequiredTextSchema(),
    sku: createRequiredTextSchema().test(
      'unique',
      () => i18next.t('catalog.problems.sku_taken'),
      sku => !otherProducts.some(other => other.sku.toLowerCase() === sku.toLowerCase()),
    ),
    barcode: createTextSchema(),
    manufacturer: createRequiredTextSchema(),
    collection: createTextSchema(),
    category: createRequiredTextSchema(),
    price: createDecimalSchema({max: LIMITS.maxPrice, isZeroAllowed: true}),
    cost: createDecimalSchema({max: LIMITS.maxPrice, isZeroAllowed: true, isOptional: true}),
    coveragePerBox: createSizeSchema('box'),
    rollWidth: createSizeSchema('roll'),
    taxable: yup.boolean().defined(),
    material: createTextSchema(),
    width: createTextSchema(),
    thickness: createTextSchema(),
    wearLayer: createTextSchema(),
    color: createTextSchema(),
  });
}

export type ProductFormValues = yup.InferType<ReturnType<typeof createProductSchema>>;

function getSaleForm(product: Product): ProductFormValues['saleForm'] {
  if (product.unit === 'unit') {
    return 'unit';
  }
  return product.coveragePerBox !== null ? 'box' : product.rollWidth !== null ? 'roll' : 'area';
}

export function getProductFormValues(product: Product | undefined): ProductFormValues {
  const {material = '', width = '', thickness = '', wearLayer = '', color = ''} = product?.specs ?? {};
  return {
    ...{material, width, thickness, wearLayer, color},
    kind: product?.kind ?? 'goods',
    saleForm: product ? getSaleForm(product) : 'box',
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcode: product?.barcode ?? '',
    manufacturer: product?.manufacturer ?? '',
    collection: product?.collection ?? '',
    category: product?.category ?? '',
    price: String(product?.price ?? ''),
    cost: String(product?.cost ?? ''),
    coveragePerBox: String(product?.coveragePerBox ?? ''),
    rollWidth: String(product?.rollWidth ?? ''),
    taxable: product?.taxable ?? true,
  };
}

/** Keeps what the form has no field for: other specs, and the box size of goods sold by the unit. */
export function buildProductFields(values: ProductFormValues, original: Product | undefined): ProductFields {
  const {kind, saleForm, name, sku, manufacturer, category, taxable} = values;
  const isGoods = kind === 'goods';
  const specs = {...original?.specs, ...Object.fromEntries(SPEC_KEYS.map(key => [key, values[key]]))};
  const hasBoxes = saleForm === 'box' || (saleForm === 'unit' && original?.unit === 'unit');
  return {
    ...{kind, name, sku, manufacturer, category, taxable},
    unit: saleForm === 'unit' ? 'unit' : 'sqft',
    barcode: values.barcode || null,
    collection: values.collection || null,
    price: parseDecimal(values.price) ?? 0,
    cost: parseDecimal(values.cost) ?? null,
    coveragePerBox: isGoods && hasBoxes ? (parseDecimal(values.coveragePerBox) ?? null) : null,
    rollWidth: isGoods && saleForm === 'roll' ? (parseDecimal(values.rollWidth) ?? null) : null,
    specs: Object.fromEntries(Object.entries(specs).filter(([, value]) => value)),
    archived: original?.archived ?? false,
  };
}
