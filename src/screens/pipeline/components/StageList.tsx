import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {ChipGroup} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import type {PipelineColumn} from '../../../features/leads/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Lead, LeadStage} from '../../../services/api.generated';
import {RecordList} from '../../shared/RecordList';
import {LeadCard} from './LeadCard';

interface StageListProps {
  columns: PipelineColumn[];
  /** Defaults to the first stage that has a lead. */
  selectedStage: LeadStage | undefined;
  onSelectStage(stage: LeadStage): void;
  onAdd(): void;
  onOpen(leadId: string): void;
  onOpenMoveMenu(lead: Lead): void;
}

/** The pipeline on a phone: one stage at a time. */
export function StageList({columns, selectedStage, onSelectStage, onAdd, onOpen, onOpenMoveMenu}: StageListProps) {
  const {t} = useTranslation();
  const {formatWholeMoney} = useFormatters();
  const stage = selectedStage ?? columns.find(column => column.leads.length > 0)?.stage ?? 'consultation';
  const {leads = [], totalValue = 0} = columns.find(column => column.stage === stage) ?? {};
  const options = columns.map(column => ({
    value: column.stage,
    label: t('pipeline.stageChip', {stage: t(`pipeline.stages.${column.stage}`), leadCount: column.leads.length}),
  }));

  return (
    <View className="flex-1 gap-2">
      <ChipGroup options={options} value={stage} onChange={onSelectStage} />
      <Text variant="label">
        {t('pipeline.stageSummary', {
          stage: t(`pipeline.stages.${stage}`),
          count: leads.length,
          value: formatWholeMoney(totalValue),
        })}
      </Text>
      <RecordList
        partitionName="leads"
        data={leads}
        emptyState={{
          icon: 'view-column-outline',
          title: t('pipeline.emptyStage.title', {stage: t(`pipeline.stages.${stage}`)}),
          hint: t('pipeline.emptyStage.hint'),
          action: stage === 'consultation' ? {label: t('pipeline.addLead'), onPress: onAdd} : undefined,
        }}
        renderItem={({item: lead}) => (
          <View className="flex-row items-center gap-2 pb-2">
            <Pressable role="button" onPress={() => onOpen(lead.id)} className="flex-1 active:opacity-70">
              <LeadCard lead={lead} />
            </Pressable>
            <IconButton
              variant="tinted"
              icon="swap-horizontal"
              label={t('pipeline.moveTo')}
              onPress={() => onOpenMoveMenu(lead)}
            />
          </View>
        )}
      />
    </View>
  );
}
