import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {Button} from '../../../components/Button';
import {SectionTitle} from '../../../components/Card';
import {FormChips, FormSwitch, FormTextField} from '../../../components/FormFields';
import {Sheet} from '../../../components/Sheet';
import type {TextFieldProps} from '../../../components/TextField';
import {createProduct, updateProduct} from '../../../features/catalog/commands';
import {useRecords} from '../../../features/records/hooks';
import {useSubmitCommand} from '../../../hooks/useAction';
import type {Product} from '../../../services/api.generated';
import {createFieldUpdate} from '../../../sync/fieldUpdate';
import {buildProductFields, createProductSchema, getProductFormValues, SALE_FORMS, SPEC_KEYS} from '../productForm';

interface ProductFormSheetProps {
  product?: Product;
  onCreated?(productId: string): void;
  onClose(): void;
}

type TextFieldName =
  | 'name'
  | 'sku'
  | 'barcode'
  | 'manufacturer'
  | 'collection'
  | 'category'
  | 'price'
  | 'cost'
  | 'coveragePerBox'
  | 'rollWidth';

const FIELD_CLASS_NAME = 'grow basis-40';

export function ProductFormSheet({product, onCreated, onClose}: ProductFormSheetProps) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  // The base of the update is what the user saw on opening, not what has synced since.
  const [original] = useState(product);
  const otherProducts = useRecords('products').filter(({id}) => id !== original?.id);
  const {control, handleSubmit, formState, watch, setValue} = useForm({
    resolver: yupResolver(createProductSchema(otherProducts)),
    defaultValues: getProductFormValues(original),
  });
  const isGoods = watch('kind') === 'goods';
  const saleForm = watch('saleForm');
  const saleForms = SALE_FORMS.filter(form => isGoods || form === 'area' || form === 'unit');
  const isSaleFormOffered = saleForms.includes(saleForm);
  useEffect(() => {
    if (!isSaleFormOffered) {
      setValue('saleForm', 'area');
    }
  }, [isSaleFormOffered, setValue]);

  async function saveProduct(fields: ReturnType<typeof buildProductFields>, successMessage: string): Promise<void> {
    const id = original?.id ?? createId();
    const update = original && createFieldUpdate(original, fields);
    const command = original ? update && updateProduct(update) : createProduct({...fields, id});
    if (!command || (await submitCommand(command, successMessage))) {
      onClose();
      onCreated?.(id);
    }
  }

  const submit = handleSubmit(values => saveProduct(buildProductFields(values, original), t('catalog.form.saved')));
  const toggleArchived = handleSubmit(values =>
    saveProduct(
      {...buildProductFields(values, original), archived: !original?.archived},
      t(original?.archived ? 'catalog.form.restored' : 'catalog.form.archived'),
    ),
  );
  const renderField = (name: TextFieldName, props?: Partial<TextFieldProps>) => (
    <FormTextField
      control={control}
      name={name}
      label={t(`catalog.fields.${name}`)}
      autoCapitalize="words"
      className={FIELD_CLASS_NAME}
      {...props}
    />
  );
  const priceProps = {
    inputMode: 'decimal',
    suffix: t(`catalog.perUnit.${saleForm === 'unit' ? 'unit' : 'sqft'}`),
  } as const;

  return (
    <Sheet
      isWide
      title={t(original ? 'catalog.form.edit' : 'catalog.form.new')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <>
          {original && (
            <Button
              isLarge
              variant={original.archived ? 'secondary' : 'danger'}
              label={t(original.archived ? 'catalog.form.restore' : 'catalog.form.archive')}
              onPress={toggleArchived}
            />
          )}
          <Button isLarge label={t('catalog.form.save')} onPress={submit} className="flex-1" />
        </>
      }>
      <View className="flex-row flex-wrap gap-3">
        {renderField('name', {className: 'grow-[2] basis-72'})}
        {renderField('sku', {autoCapitalize: 'characters', autoCorrect: false})}
        {renderField('barcode', {autoCapitalize: 'none', autoCorrect: false})}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {renderField('manufacturer')}
        {renderField('collection')}
        {renderField('category')}
      </View>
      <View className="flex-row flex-wrap gap-x-8 gap-y-3">
        <FormChips
          control={control}
          name="kind"
          label={t('catalog.fields.kind')}
          options={(['goods', 'service'] as const).map(value => ({value, label: t(`catalog.kinds.${value}`)}))}
        />
        <FormChips
          control={control}
          name="saleForm"
          label={t('catalog.fields.saleForm')}
          options={saleForms.map(value => ({value, label: t(`catalog.saleForms.${value}`)}))}
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        {renderField('price', priceProps)}
        {renderField('cost', priceProps)}
        {saleForm === 'box' && renderField('coveragePerBox', {inputMode: 'decimal', suffix: t('common.units.sqft')})}
        {saleForm === 'roll' && renderField('rollWidth', {inputMode: 'decimal', suffix: t('catalog.feet')})}
      </View>
      <FormSwitch control={control} name="taxable" label={t('catalog.fields.taxable')} />
      {isGoods && (
        <View>
          <SectionTitle title={t('catalog.form.specs')} />
          <View className="flex-row flex-wrap gap-3">
            {SPEC_KEYS.map(key => (
              <FormTextField
                key={key}
                control={control}
                name={key}
                label={t(`catalog.specs.${key}`)}
                className={key === 'material' ? 'grow basis-52' : 'grow basis-28'}
                onSubmit={key === SPEC_KEYS.at(-1) ? submit : undefined}
              />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}
