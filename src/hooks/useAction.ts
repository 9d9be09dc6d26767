import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/Toast';
import {useDevice} from '../context/DeviceContext';
import {useWorkspace} from '../context/WorkspaceContext';
import {describeError} from '../locales/describeError';
import {getProblem} from '../services/requestError';
import type {Command} from '../sync/command';

/** Resolves to whether `action` ran and succeeded. */
type RunAction = (action: () => Promise<unknown>) => Promise<boolean>;

/** Runs one asynchronous action at a time, so that a double tap acts once, and shows its failure as a toast. */
export function useRunAction(): RunAction {
  const {t} = useTranslation();
  const showToast = useToast();
  const {crashReporter} = useDevice();
  const isRunningRef = useRef(false);

  return useCallback(
    async action => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      try {
        await action();
        return true;
      } catch (error) {
        if (getProblem(error).code === 'unexpected') {
          crashReporter.recordError(error);
        }
        showToast(describeError(error, t), {tone: 'danger'});
        return false;
      } finally {
        isRunningRef.current = false;
      }
    },
    [crashReporter, showToast, t],
  );
}

/** `useRunAction` for a component that shows a busy state. It renders again at the start and the end of each action. */
export function useAction(): {runAction: RunAction; isRunning: boolean} {
  const runExclusively = useRunAction();
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useCallback<RunAction>(
    action =>
      runExclusively(async () => {
        setIsRunning(true);
        try {
          await action();
        } finally {
          setIsRunning(false);
        }
      }),
    [runExclusively],
  );
  return {runAction, isRunning};
}

/** Returns a function that queues a command and resolves to whether the device stored it. */
export function useSubmitCommand(): (command: Command, successMessage?: string) => Promise<boolean> {
  const {engine} = useWorkspace();
  const runAction = useRunAction();
  const showToast = useToast();
  return useCallback(
    (command, successMessage) =>
      runAction(async () => {
        await engine.submitCommand(command);
        if (successMessage) {
          showToast(successMessage);
        }
      }),
    [engine, runAction, showToast],
  );
}
