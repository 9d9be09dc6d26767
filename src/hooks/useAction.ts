import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/Toast';
import {useDevice} from '../context/DeviceContext';
import {useWorkspace} from '../context/WorkspaceContext';
import {describeError} from '../locales/describeError';
import {getProblem} from '../services/requestError';
import type {Command} from '../sync/command';

/** Runs one asynchronous action at a time, so that a double tap acts once, and shows its failure as a toast. */
export function useAction(): {runAction(action: () => Promise<unknown>): Promise<boolean>; isRunning: boolean} {
  const {t} = useTranslation();
  const showToast = useToast();
  const {crashReporter} = useDevice();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    async (action: () => Promise<unknown>) => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      setIsRunning(true);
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
        setIsRunning(false);
      }
    },
    [crashReporter, showToast, t],
  );
  return {runAction, isRunning};
}

/** Returns a function that queues a command and resolves to whether the device stored it. */
export function useSubmitCommand(): (command: Command, successMessage?: string) => Promise<boolean> {
  const {engine} = useWorkspace();
  const {runAction} = useAction();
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
