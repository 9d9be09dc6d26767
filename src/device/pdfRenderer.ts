import {printToFileAsync} from 'expo-print';

import type {PdfRenderer} from './deviceServices';

const LETTER_PAGE_POINTS = {width: 612, height: 792};
// iOS ignores the CSS `@page` margin and Android ignores this option, so each platform applies one margin.
const IOS_MARGIN_POINTS = {top: 36, right: 36, bottom: 36, left: 36};

export const pdfRenderer: PdfRenderer = {
  async createPdf(html) {
    const {uri} = await printToFileAsync({html, ...LETTER_PAGE_POINTS, margins: IOS_MARGIN_POINTS});
    return uri;
  },
};
