import type {Product} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

declare module '../../sync/records' {
  interface RecordTypes {
    products: Product;
  }
}

export type ProductFields = Omit<Product, 'id' | 'version' | 'imageUrls' | 'externalId'>;

export const createProduct = defineCommand<ProductFields & {id: string}>({
  type: 'product.create',
  buildRequest: product => ({method: 'POST', url: '/products', body: product}),
  getWrittenIds: product => [product.id],
  apply: (view, product) => view.insert('products', {...product, imageUrls: [], externalId: null}),
  describe: (product, _records, t) => ({
    icon: 'view-grid-plus-outline',
    title: t('catalog.commands.create', {name: product.name}),
  }),
});

export const updateProduct = defineCommand<FieldUpdate<ProductFields>>({
  type: 'product.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/products/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('products', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'pencil-outline',
    title: t('catalog.commands.update', {name: records.find('products', id)?.name}),
  }),
});

/** Until the upload ends, `imageUrls` holds the photo's path on the device. */
export const addProductImage = defineCommand<{productId: string; photoPath: string}>({
  type: 'product.addImage',
  buildRequest: ({productId, photoPath}) => ({
    method: 'POST',
    url: `/products/${productId}/images`,
    attachmentPath: photoPath,
  }),
  getWrittenIds: ({productId}) => [productId],
  apply: (view, {productId, photoPath}) =>
    view.update('products', productId, product => ({imageUrls: [...product.imageUrls, photoPath]})),
  describe: ({productId}, records, t) => ({
    icon: 'image-outline',
    title: t('catalog.commands.addImage', {name: records.find('products', productId)?.name}),
  }),
});

export const removeProductImage = defineCommand<{productId: string; imageUrl: string}>({
  type: 'product.removeImage',
  buildRequest: ({productId, imageUrl}) => ({method: 'DELETE', url: `/products/${productId}${imageUrl}`}),
  getWrittenIds: ({productId}) => [productId],
  apply: (view, {productId, imageUrl}) =>
    view.update('products', productId, product => ({imageUrls: product.imageUrls.filter(url => url !== imageUrl)})),
  describe: ({productId}, records, t) => ({
    icon: 'image-remove-outline',
    title: t('catalog.commands.removeImage', {name: records.find('products', productId)?.name}),
  }),
});
