import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {selectPipelineColumns} from '../../features/leads/selectors';
import {useRecord} from '../../features/records/hooks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import type {LeadStage} from '../../services/api.generated';
import {HeaderAction} from '../shared/HeaderAction';
import {LoadedContent} from '../shared/LoadedContent';
import {Screen} from '../shared/Screen';
import {Board} from './components/Board';
import {LeadFormSheet} from './components/LeadFormSheet';
import {LeadSheet} from './components/LeadSheet';
import {StageList} from './components/StageList';
import {useLeadMoves} from './useLeadMoves';

export function PipelineScreen() {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const columns = useAppSelector(selectPipelineColumns);
  const form = useDisclosure();
  const [selectedStage, setSelectedStage] = useState<LeadStage>();
  const [openLeadId, setOpenLeadId] = useState<string>();
  const openLead = useRecord('leads', openLeadId);
  const {requestMove, openMoveMenu, moveSheet} = useLeadMoves();
  const addAction = {label: t('pipeline.addLead'), onPress: form.open};

  function renderLeads() {
    if (columns.every(column => column.leads.length === 0)) {
      return (
        <EmptyState
          icon="view-column-outline"
          title={t('pipeline.empty.title')}
          hint={t('pipeline.empty.hint')}
          action={addAction}
        />
      );
    }
    return isPhone ? (
      <StageList
        columns={columns}
        selectedStage={selectedStage}
        onSelectStage={setSelectedStage}
        onAdd={form.open}
        onOpen={setOpenLeadId}
        onOpenMoveMenu={openMoveMenu}
      />
    ) : (
      <Board columns={columns} onOpen={setOpenLeadId} onOpenMoveMenu={openMoveMenu} onDrop={requestMove} />
    );
  }

  return (
    <Screen title={t('pipeline.title')} actions={<HeaderAction icon="plus" {...addAction} />}>
      <LoadedContent partitionName="leads">{renderLeads()}</LoadedContent>
      {form.isOpen && <LeadFormSheet onAdded={() => setSelectedStage('consultation')} onClose={form.close} />}
      {openLead && <LeadSheet lead={openLead} onOpenMoveMenu={openMoveMenu} onClose={() => setOpenLeadId(undefined)} />}
      {moveSheet}
    </Screen>
  );
}
