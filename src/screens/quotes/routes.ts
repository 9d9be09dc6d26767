import type {QuoteStatus} from '../../../server/src/domain/quotes';
import type {ScreenDefinition} from '../../navigation/screenDefinition';
import {QuoteScreen} from './QuoteScreen';
import {QuotesScreen} from './QuotesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Quotes: {status?: QuoteStatus} | undefined;
      Quote: {quoteId: string};
    }
  }
}

export const quoteScreens: ScreenDefinition[] = [
  {name: 'Quotes', component: QuotesScreen, permission: 'sales.manage'},
  {name: 'Quote', component: QuoteScreen, permission: 'sales.manage'},
];
