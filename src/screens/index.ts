import type {ScreenDefinition} from '../navigation/screenDefinition';
import {catalogScreens} from './catalog/routes';

/** The screens of a signed-in user. */
export const screenDefinitions: readonly ScreenDefinition[] = [...catalogScreens];
