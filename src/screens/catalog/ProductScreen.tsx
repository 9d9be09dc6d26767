import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {createProductLine} from '../../features/cart/lineInput';
import {useRecord} from '../../features/records/hooks';
import {useCanShowInternal, usePermission} from '../../features/session/hooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormatters} from '../../hooks/useFormatters';
import {useLayout} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/screenDefinition';
import type {Product} from '../../services/api.generated';
import {LineQuantityFields} from '../cart/components/LineQuantityFields';
import {LineSummary} from '../cart/components/LineSummary';
import {useLineForm} from '../cart/useLineForm';
import {Screen} from '../shared/Screen';
import {ProductDetails} from './components/ProductDetails';
import {ProductFormSheet} from './components/ProductFormSheet';
import {ProductGallery} from './components/ProductGallery';
import {ProductPrice} from './components/ProductPrice';

const FILL_STYLE = {flex: 1};

function ProductContent({product}: {product: Product}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const {formatMoney} = useFormatters();
  const {hasTwoPanes, isPhone} = useLayout();
  const canSell = usePermission('sales.manage') && !product.archived;
  const [line] = useState(() => createProductLine(product));
  const form = useLineForm(line, product);

  async function addToCart(): Promise<void> {
    if (await form.saveLine()) {
      showToast(t('cart.line.added', {name: product.name}));
      navigation.goBack();
    }
  }

  const priceAndFields = (
    <View className="gap-2">
      {isPhone && (
        <Text role="heading" variant="title">
          {product.name}
        </Text>
      )}
      <ProductPrice product={product} />
      {product.archived && <Notice icon="archive-outline" message={t('catalog.archivedNotice')} />}
      {canSell && <LineQuantityFields form={form} />}
    </View>
  );
  const summary = canSell && <LineSummary form={form} />;
  const addLabel = form.pricedLine
    ? t('cart.line.addWithAmount', {amount: formatMoney(form.pricedLine.amount)})
    : t('cart.line.add');
  const addButton = canSell && <Button isLarge icon="cart-plus" label={addLabel} onPress={addToCart} />;

  if (!hasTwoPanes) {
    return (
      <View className="flex-1 gap-3">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
          <ProductGallery product={product} className={isPhone ? 'h-56' : 'h-96'} />
          <Card className="gap-3 p-4">
            {priceAndFields}
            {summary}
          </Card>
          <ProductDetails product={product} />
        </ScrollView>
        {addButton}
      </View>
    );
  }
  if (!canSell) {
    return (
      <View className="flex-1 flex-row gap-4">
        <View className="flex-1">
          <ProductGallery product={product} className="flex-1" />
        </View>
        <ScrollView className="flex-1" contentContainerClassName="gap-3">
          <Card className="p-5">{priceAndFields}</Card>
          <ProductDetails product={product} />
        </ScrollView>
      </View>
    );
  }
  return (
    <View className="flex-1 flex-row gap-4">
      <ScrollView className="flex-1" contentContainerClassName="grow gap-3">
        <ProductGallery product={product} className="min-h-80 grow" />
        <ProductDetails product={product} />
      </ScrollView>
      <Card className="w-[460px]">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-between gap-3 px-5 pt-5">
          {priceAndFields}
          {summary}
        </ScrollView>
        <View className="px-5 pb-5 pt-3">{addButton}</View>
      </Card>
    </View>
  );
}

export function ProductScreen({route}: ScreenProps<'Product'>) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const product = useRecord('products', route.params.productId);
  const canEdit = useCanShowInternal('catalog.edit');
  const editSheet = useDisclosure();
  if (!product) {
    return (
      <Screen title={t('catalog.title')}>
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.unavailable.title')}
          hint={t('common.unavailable.hint')}
        />
      </Screen>
    );
  }
  const EditButton = isPhone ? IconButton : Button;
  return (
    <Screen
      title={isPhone ? t('catalog.product') : product.name}
      actions={
        canEdit && (
          <EditButton variant="secondary" icon="pencil-outline" label={t('common.edit')} onPress={editSheet.open} />
        )
      }>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL_STYLE}>
        {/* Another unit or packaging offers other entry modes, so the typed quantity starts again. */}
        <ProductContent
          key={[product.id, product.kind, product.unit, product.coveragePerBox === null].join()}
          product={product}
        />
      </KeyboardAvoidingView>
      {editSheet.isOpen && <ProductFormSheet product={product} onClose={editSheet.close} />}
    </Screen>
  );
}
