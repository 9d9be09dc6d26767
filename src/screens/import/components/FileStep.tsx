import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {ImportKind} from '../../../../server/src/domain/imports';
import {Card} from '../../../components/Card';
import {ChipGroup} from '../../../components/Chips';
import {EmptyState} from '../../../components/EmptyState';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {OnlineOnly} from '../../shared/OnlineOnly';
import {LIMIT_LABELS, type ImportFlow} from '../useImportFlow';

const KINDS: ImportKind[] = ['products', 'customers'];
const TIPS = [
  {name: 'columns', icon: 'table-column'},
  {name: 'preview', icon: 'eye-outline'},
  {name: 'repeat', icon: 'refresh'},
] as const;

interface FileStepProps {
  kind: ImportKind;
  onChangeKind(kind: ImportKind): void;
  flow: ImportFlow;
}

export function FileStep({kind, onChangeKind, flow}: FileStepProps) {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow gap-3">
      <View pointerEvents={flow.isBusy ? 'none' : 'auto'}>
        <ChipGroup
          isWrapped
          options={KINDS.map(value => ({value, label: t(`imports.kinds.${value}`)}))}
          value={kind}
          onChange={onChangeKind}
        />
      </View>
      <OnlineOnly reason={t('imports.offline')} className="grow">
        {isDisabled => (
          <Card className="grow">
            <EmptyState
              icon="file-table-outline"
              title={t(`imports.file.title.${kind}`)}
              hint={t('imports.file.hint', LIMIT_LABELS)}
              action={{
                icon: 'folder-open-outline',
                label: t('imports.file.choose'),
                onPress: flow.pickFile,
                isBusy: flow.isBusy,
                isDisabled,
              }}
            />
            {TIPS.map(({name, icon}) => (
              <ListRow
                key={name}
                leading={<IconBox name={icon} tone="neutral" size={36} />}
                title={t(`imports.tips.${name}.title`)}
                subtitle={t(`imports.tips.${name}.${kind}`)}
              />
            ))}
          </Card>
        )}
      </OnlineOnly>
    </ScrollView>
  );
}
