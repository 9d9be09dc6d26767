import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportKind} from '../../../server/src/domain/imports';
import {Notice} from '../../components/Notice';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {Screen} from '../shared/Screen';
import {ColumnsStep} from './components/ColumnsStep';
import {DiscardPrompt} from './components/DiscardPrompt';
import {FileStep} from './components/FileStep';
import {ProgressStep} from './components/ProgressStep';
import {ResultStep} from './components/ResultStep';
import {StepIndicator} from './components/StepIndicator';
import {useImportFlow} from './useImportFlow';

const COMPLETED_STEP_COUNTS = {file: 0, columns: 1, preview: 2, applying: 3, done: 4};

export function ImportScreen({route}: ScreenProps<'Import'>) {
  const {t} = useTranslation();
  const [kind, setKind] = useState<ImportKind>(route.params?.kind ?? 'products');
  const flow = useImportFlow(kind);
  const {state} = flow;
  return (
    <Screen title={t(`imports.title.${kind}`)}>
      <View className="flex-1 gap-3">
        <StepIndicator completedCount={COMPLETED_STEP_COUNTS[state.step]} />
        {flow.errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={flow.errorMessage} />}
        {state.step === 'file' && <FileStep kind={kind} onChangeKind={setKind} flow={flow} />}
        {state.step === 'columns' && <ColumnsStep kind={kind} file={state} flow={flow} />}
        {state.step === 'applying' && <ProgressStep importId={state.importId} fileName={state.fileName} />}
        {(state.step === 'preview' || state.step === 'done') && (
          <ResultStep kind={kind} file={state} isApplied={state.step === 'done'} flow={flow} />
        )}
      </View>
      <DiscardPrompt isEnabled={state.step === 'columns' || state.step === 'preview'} />
    </Screen>
  );
}
